import { ClassEditorScreen } from './screens/ClassEditorScreen';
import { ClassRosterScreen } from './screens/ClassRosterScreen';
import { OwnerClassesScreen } from './screens/OwnerClassesScreen';
import { TeacherEditorScreen } from './screens/TeacherEditorScreen';

export const ownerClassRoutes = {
  OwnerClasses: OwnerClassesScreen,
  TeacherEditor: TeacherEditorScreen,
  ClassEditor: ClassEditorScreen,
  ClassRoster: ClassRosterScreen,
};
