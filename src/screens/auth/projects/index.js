import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useSelector } from 'react-redux';
import Badge from '../../../components/feedback/badge';
import EmptyState from '../../../components/feedback/emptyState';
import ChoiceHeader from '../../../components/headers/choiceHeader';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import { ROUTES } from '../../../constants/routes';
import { selectProject, selectProjects, selectUser } from '../../../redux';
import { useTranslation } from '../../../translations';
import { useConfigurationRefresh } from '../../settings/useConfigurationRefresh';

/**
 * Lists the user's projects; each opens its locations.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 */
const ProjectsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const projects = useSelector(selectProjects);
  const currentProject = useSelector(selectProject);
  const refresh = useConfigurationRefresh();

  return (
    <Screen
      isScrollable={projects.length > 0}
      isPadded={false}
      header={<ChoiceHeader subtitle={user.displayName} title={t('auth.projects.title')} />}
    >
      {projects.map((project) => (
        <ListRow
          key={project.id}
          hasChevron
          icon={FolderOpen}
          title={project.name}
          subtitle={project.materialKind}
          trailing={project.id === currentProject?.id && <Badge label={t('auth.current')} />}
          onPress={() => navigation.navigate(ROUTES.LOCATIONS, { projectId: project.id })}
        />
      ))}
      {projects.length === 0 && (
        <EmptyState
          icon={FolderOpen}
          title={t('auth.projects.emptyTitle')}
          message={t('auth.projects.emptyMessage')}
          actionLabel={t('settings.refresh')}
          isActionLoading={refresh.isRunning}
          onAction={refresh.run}
        />
      )}
    </Screen>
  );
};

export default ProjectsScreen;
