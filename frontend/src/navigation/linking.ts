import {
  getActionFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import type { Operator } from '../shared/ports/Ports';
import type { StackParams } from './routes';

const APP_SCHEME = 'meguri://';

const config: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Jobs: 'jobs', Notifications: 'notifications', OwnProfile: 'me' } },
    TagFeed: 'tags/:tag',
    Search: 'search',
    RecentWorks: 'me/recent',
    Work: 'works/:workId',
    Series: 'series/:seriesId',
    ImageReader: { path: 'works/:workId/pages', parse: { page: Number } },
    TextReader: 'works/:workId/text',
    Post: 'post',
    Drafts: 'me/drafts',
    PostingDefaults: 'me/defaults',
    Profile: 'users/:uid',
    EditProfile: 'me/edit',
    Follows: 'users/:uid/:side(followers|following)',
    LikedWorks: 'me/likes',
    UnlockedWorks: 'me/unlocked',
    Points: 'me/points',
    JobForm: 'job-form',
    Job: 'jobs/:jobId',
    MyJobs: 'me/jobs',
    Thread: 'jobs/:jobId/threads/:creatorId',
    Settings: 'settings',
    Filters: 'settings/filters',
    BlockedUsers: 'settings/blocked',
    DeleteAccount: 'settings/delete-account',
    Moderation: 'moderation',
    ModerationCase: 'moderation/:caseId',
  },
};

/** A link opens over what is on screen. By default it would replace a screen of its own kind. */
function openOnTop(
  ...[state, options]: Parameters<typeof getActionFromState>
): NavigationAction | undefined {
  const [, route] = state.routes;
  return route ? StackActions.push(route.name, route.params) : getActionFromState(state, options);
}

export function linkingOptions(operator: Operator): LinkingOptions<StackParams> {
  return {
    prefixes: [operator.linkPrefix, APP_SCHEME],
    config,
    // The first link comes from useLaunch, which has kept it through sign-in.
    getInitialURL: () => null,
    // The library dispatches any action, though its type names only the common ones.
    getActionFromState: openOnTop as typeof getActionFromState,
  };
}

/** The screens that a link opens, or Home. */
export function stateFromLink(operator: Operator, link: string | null) {
  const prefix = linkingOptions(operator).prefixes.find(known => link?.startsWith(known));
  const path = link && prefix ? link.slice(prefix.length) : '';
  // The state remembers its path, which a browser would resolve against the page if it were relative.
  return getStateFromPath(`/${path}`, config) ?? getStateFromPath('/', config);
}
