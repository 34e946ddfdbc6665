import Inbox from 'lucide-react-native/icons/inbox';

import type { Flow } from '../../components/navigation/types';
import { countOpenReviewItems } from '../../database/reviews';
import { MANAGER_ROLES } from '../../domain/roles';
import { MonitorScreen } from './MonitorScreen';
import { ReviewItemScreen } from './review/ReviewItemScreen';
import { ProjectReviewsScreen, ReviewTab } from './review/ReviewListScreens';

export type MonitorParams = {
  Monitor: { projectId: string; eventId?: string };
  ProjectReviews: { projectId: string };
  ReviewItem: { reviewItemId: string };
};

export const monitorFlow: Flow<MonitorParams> = {
  screens: {
    Monitor: MonitorScreen,
    ProjectReviews: ProjectReviewsScreen,
    ReviewItem: ReviewItemScreen,
  },
  tabs: [
    {
      name: 'Review',
      icon: Inbox,
      roles: MANAGER_ROLES,
      component: ReviewTab,
      countBadgeItems: (executor) => countOpenReviewItems(executor, null),
    },
  ],
};
