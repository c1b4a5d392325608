import { useInviteLinkStore } from '../stores/inviteLinkStore';

const INVITE_LINK_PATTERN = /\/join\?code=([\w-]+)/;

/** expo-router calls this for each incoming link, before a route guard can drop its parameters. */
export function redirectSystemPath({ path }) {
  const code = path.match(INVITE_LINK_PATTERN)?.[1];
  if (!code) return path;
  useInviteLinkStore.setState({ code });
  return '/';
}
