import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@components/common/ScreenHeader';
import { MazeHeaderButtons } from '@components/editor/maze/MazeHeaderButtons';
import { MazeStep } from '@components/editor/maze/MazeStep';
import { DrawingHistoryButtons } from '@components/editor/shape/DrawingHistoryButtons';
import { ShapeStep } from '@components/editor/shape/ShapeStep';
import { RenameDialog } from '@components/library/RenameDialog';
import { SaveFailureBanner } from '@components/library/SaveFailureBanner';
import { useEditorSession } from '@hooks/editor/useEditorSession';
import { useProject } from '@hooks/useProject';
import type { ScreenProps } from '@navigation/types';
import { selectHasMaze } from '@store/selectors/mazeSelectors';
import { layoutStyles } from '@styles/layout';

type Step = 'shape' | 'maze';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useProject(projectId);
  const [firstStep] = useState<Step>(() => (selectHasMaze(project) ? 'maze' : 'shape'));
  const [step, setStep] = useState(firstStep);
  const [isRenaming, setIsRenaming] = useState(false);
  useEditorSession(project);

  // Back returns to the step that the Editor opened on before it leaves the Editor.
  const canReturn = step !== firstStep && (firstStep === 'shape' || selectHasMaze(project));
  usePreventRemove(canReturn, () => setStep(firstStep));

  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader
        title={project.name}
        subtitle={t(`editor.steps.${step}`)}
        titleAction={{
          label: t('editor.rename', { name: project.name }),
          onPress: () => setIsRenaming(true),
        }}
        onBack={navigation.goBack}
      >
        {step === 'shape' ? (
          <DrawingHistoryButtons project={project} />
        ) : (
          <MazeHeaderButtons projectId={projectId} onEditShape={() => setStep('shape')} />
        )}
      </ScreenHeader>
      <SaveFailureBanner />
      {step === 'shape' ? (
        <ShapeStep project={project} onNext={() => setStep('maze')} />
      ) : (
        <MazeStep
          project={project}
          onPlay={() => navigation.navigate('Play', { projectId })}
          onExport={() => navigation.navigate('Export', { projectId })}
        />
      )}
      {isRenaming && <RenameDialog project={project} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}
