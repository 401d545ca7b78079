import type { PatchedProfileRequest, QuestionRequest } from '@portfolio-brief/api-client';

import { buildAnswer, buildAskQuota } from './ask-fixtures';
import { buildReview } from './review-fixtures';
import {
  buildInstrument,
  buildInstrumentDetail,
  buildInstrumentHistory,
} from './instrument-fixtures';
import { buildHistory, buildPortfolio, buildSample } from './portfolio-fixtures';
import { buildNote } from './note-fixtures';
import { buildProfile } from './profile-fixtures';
import type { RouteReply } from './routing';

/** The replies that a test gets unless it sets its own. Any other route answers 404. */
export const DEFAULT_ROUTES: Record<string, RouteReply> = {
  'POST /auth/start': { authorization_url: 'https://api.example.com/auth/email' },
  'POST /auth/callback': { token: 'new-token' },
  'POST /auth/signout': null,
  'GET /profile': buildProfile(),
  'PATCH /profile': ({ body }) => buildProfile(body as PatchedProfileRequest),
  'GET /sample': buildSample(),
  'GET /ask': { results: [], next_cursor: null },
  'GET /ask/quota': buildAskQuota(),
  'POST /ask': ({ body }) => buildAnswer((body as QuestionRequest).text),
  'GET /briefs': { results: [], next_cursor: null },
  'GET /briefs/schedule': { results: [] },
  'GET /connections': { is_available: true, results: [] },
  'GET /holdings/:id/note': buildNote(),
  'GET /instruments/popular': { results: [buildInstrument()] },
  'GET /instruments/:market/:symbol': buildInstrumentDetail(),
  'GET /instruments/:market/:symbol/history': buildInstrumentHistory(),
  'GET /portfolio': buildPortfolio(),
  'GET /review': { review: buildReview(), update_due_at: null },
  'GET /portfolio/history': buildHistory(),
};
