import { common, directions, genres, tabs, usageScopes } from './common';
import { failures } from './failures';
import { feed } from './feed';
import { imageReader } from './imageReader';
import { jobs } from './jobs';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { points } from './points';
import { post } from './post';
import { problems } from './problems';
import { profile } from './profile';
import { safety } from './safety';
import { search } from './search';
import { settings } from './settings';
import { firstRun, signIn } from './signIn';
import { textReader } from './textReader';
import { work } from './work';

export const strings = {
  common,
  directions,
  failures,
  feed,
  firstRun,
  genres,
  imageReader,
  jobs,
  moderation,
  notifications,
  points,
  post,
  problems,
  profile,
  safety,
  search,
  settings,
  signIn,
  tabs,
  textReader,
  usageScopes,
  work,
};
