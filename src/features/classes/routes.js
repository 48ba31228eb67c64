import { ClassDetailScreen } from './screens/ClassDetailScreen';
import { ClassesScreen } from './screens/ClassesScreen';
import { EnrollmentDetailScreen } from './screens/EnrollmentDetailScreen';

export const classesTab = {
  name: 'Classes',
  titleKey: 'classes:title',
  icon: 'whistle-outline',
  component: ClassesScreen,
};

export const classRoutes = {
  ClassDetail: ClassDetailScreen,
  EnrollmentDetail: EnrollmentDetailScreen,
};
