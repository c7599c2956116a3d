import type { Channel } from './channel';
import { createMastodonChannel } from './mastodon';
import type { ChannelSettings } from './settings';
import { createWebhookChannel } from './webhook';

export interface ChannelDirectory {
  /** The real outside channels that the operator has given to this workspace. */
  channelsOf(workspaceSlug: string): Channel[];
}

export function createChannelDirectory(settings: ChannelSettings | null): ChannelDirectory {
  const entries = (settings ?? []).map((entry) => ({
    workspace: entry.workspace,
    channel: entry.type === 'webhook' ? createWebhookChannel(entry) : createMastodonChannel(entry),
  }));
  return {
    channelsOf: (slug) => entries.filter(({ workspace }) => workspace === slug).map(({ channel }) => channel),
  };
}
