export { BriefCard } from './brief-card';
export { BriefReaderScreen } from './brief-reader-screen';
export { BriefsScreen } from './briefs-screen';
export { LatestBriefCard } from './latest-brief-card';
