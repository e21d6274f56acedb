import accounts from './accounts.json';
import achievements from './achievements.json';
import alerts from './alerts.json';
import billing from './billing.json';
import challenges from './challenges.json';
import chat from './chat.json';
import comments from './comments.json';
import common from './common.json';
import deletion from './deletion.json';
import learn from './learn.json';
import legal from './legal.json';
import live from './live.json';
import posts from './posts.json';
import profile from './profile.json';
import safety from './safety.json';
import search from './search.json';
import settings from './settings.json';

export default [
  accounts,
  achievements,
  alerts,
  billing,
  challenges,
  chat,
  comments,
  common,
  deletion,
  learn,
  legal,
  live,
  posts,
  profile,
  safety,
  search,
  settings,
];
