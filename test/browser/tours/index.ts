import { EMPTY_ACCOUNT_TOUR } from './emptyAccountTour';
import { OVERVIEW_TOUR } from './overviewTour';
import { TEARDOWN_TOUR } from './teardownTour';

/** Each tour starts at the first launch, with an empty account. */
export const TOURS = {
  'empty account': EMPTY_ACCOUNT_TOUR,
  teardown: TEARDOWN_TOUR,
  overview: OVERVIEW_TOUR,
};
