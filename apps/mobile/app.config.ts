import type { ConfigContext } from 'expo/config';

/** Google's plugin refuses to run without a URL scheme, so it is added only when there is one. */
export default function withGoogleSignIn({ config }: ConfigContext): ConfigContext['config'] {
  const iosUrlScheme = process.env.GOOGLE_IOS_URL_SCHEME;
  if (!iosUrlScheme) return config;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-nitro-google-signin', { iosUrlScheme }]],
  };
}
