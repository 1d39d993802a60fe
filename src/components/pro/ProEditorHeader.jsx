import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { EditorHeader } from '../ui';

/** The header of a Pro record's form. */
export function ProEditorHeader(props) {
  const isReadOnly = useIsReadOnly();

  return <EditorHeader isSaveDisabled={isReadOnly} {...props} />;
}
