export { account } from './en/account';
export { app } from './en/app';
export { components } from './en/components';
export { errors } from './en/errors';
export { matchDetail } from './en/matchDetail';
export { matches } from './en/matches';
export { plans } from './en/plans';
export { signIn } from './en/signIn';
