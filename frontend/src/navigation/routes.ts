import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Jobs: undefined;
  NewPost: undefined;
  Notifications: undefined;
  OwnProfile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  TagFeed: { tag: string };
  Search: undefined;
  RecentWorks: undefined;

  Work: { workId: string };
  Series: { seriesId: string };
  ImageReader: { workId: string; page?: number };
  TextReader: { workId: string };

  /** Goes on with that work's draft or edits the work. With no id it starts a new one. */
  Post: { workId?: string } | undefined;
  Drafts: undefined;
  PostingDefaults: undefined;

  Profile: { uid: string };
  EditProfile: undefined;
  Follows: { uid: string; side: 'followers' | 'following' };
  LikedWorks: undefined;
  UnlockedWorks: undefined;
  /** `forWorkId` is the work that the balance was too low for. */
  Points: { forWorkId?: string } | undefined;

  Job: { jobId: string };
  JobForm: { jobId?: string } | undefined;
  MyJobs: undefined;
  Thread: { jobId: string; creatorId: string };

  Settings: undefined;
  Filters: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Moderation: undefined;
  ModerationCase: { caseId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
