import { useStores } from '../../context/StoresContext';
import { useToast } from '../../hooks/useToast';
import { setListMembership } from '../../store/actions/storyActions';

export interface QuestionVisibility {
  setQuestionHidden(questionId: string, isHidden: boolean): void;
  setThemeHidden(theme: string, isHidden: boolean): void;
}

export function useQuestionVisibility(storyId: string): QuestionVisibility {
  const stores = useStores();
  const { showToast } = useToast();

  function createSetter(field: 'hiddenQuestionIds' | 'hiddenThemes', noun: string) {
    return (value: string, isHidden: boolean): void => {
      setListMembership(stores, storyId, field, value, isHidden);
      showToast(`${noun} ${isHidden ? 'hidden' : 'brought back'}`, {
        label: 'Undo',
        onPress: () => setListMembership(stores, storyId, field, value, !isHidden),
      });
    };
  }

  return {
    setQuestionHidden: createSetter('hiddenQuestionIds', 'Question'),
    setThemeHidden: createSetter('hiddenThemes', 'Theme'),
  };
}
