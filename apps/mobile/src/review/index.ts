export { ReviewCard } from './review-card';
export { ReviewScreen } from './review-screen';
