import { InputReviewScreen } from '../../screens/results/InputReviewScreen';
import { MethodScreen } from '../../screens/results/MethodScreen';
import { ResultsScreen } from '../../screens/results/ResultsScreen';
import { DraftScreen } from '../../screens/results/DraftScreen';

export const resultRootRoutes = { Method: MethodScreen };

export const resultWorkspaceRoutes = {
  Results: ResultsScreen,
  Draft: DraftScreen,
  InputReview: InputReviewScreen,
};
