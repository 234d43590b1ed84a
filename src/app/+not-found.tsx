export { NotFoundScreen as default } from '../features/support/not-found-screen';
