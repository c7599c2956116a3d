/** The app route that a link opens: on the web, by the app's own scheme, or through Expo Go. */
export function routeOfLink(link: string): string {
  const rest = link.replace(/^(https?:\/\/[^/]+(\/app\b)?|exps?:\/\/[^/]+(\/--)?|[\w+.-]+:\/\/)/i, '');
  return `/${rest.replace(/^[/\\]+/, '')}`;
}

/** Whether a route lies behind the sign-in guard and is worth returning to. */
export function isDestination(route: string): boolean {
  return !/^\/(sign-in|welcome|connect|expo-development-client\/?)?([?#]|$)/.test(route);
}

/** The origin of a typed or linked server address, with HTTPS unless it says otherwise. */
export function serverOrigin(address: string): string | undefined {
  // No user name is allowed: `team.example@other.example` would pass for the wrong host.
  const match = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#].*)?$/.exec(
    address.trim().toLowerCase(),
  );
  return match ? `${match[1] ?? 'https'}://${match[2]}${match[3] ?? ''}` : undefined;
}

export function hostOf(origin: string): string {
  return origin.replace(/^https?:\/\//, '');
}
