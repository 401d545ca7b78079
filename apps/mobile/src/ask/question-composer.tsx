import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';

import { useColors, useThemeScheme } from '~/theme';
import { Chip, IconButton, MAX_FONT_SCALE, Text } from '~/ui';

import { MAX_QUESTION_LENGTH } from './thread.rules';

const SUGGESTION_KEYS = ['movers', 'concentration', 'week', 'gain', 'whatIf', 'gaps'] as const;

interface QuestionComposerProps {
  /** Says why no question can be asked, and disables the input. */
  disabledReason: string | undefined;
  /** Typing stays possible, and sending does not. */
  isBusy: boolean;
  onSend: (text: string) => void;
}

export function QuestionComposer({ disabledReason, isBusy, onSend }: QuestionComposerProps) {
  const { t } = useTranslation(['ask', 'common']);
  const colors = useColors();
  const scheme = useThemeScheme();
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const isDisabled = disabledReason !== undefined;
  const canSendDraft = !isDisabled && !isBusy && draft.trim() !== '';

  function sendDraft() {
    if (canSendDraft) {
      onSend(draft.trim());
      setDraft('');
    }
  }

  return (
    <View className="gap-2 pb-2 pt-1">
      {draft === '' && !isDisabled && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4"
        >
          {SUGGESTION_KEYS.map((key) => {
            const question = t(`suggestions.${key}`);
            return (
              <Chip key={key} label={question} disabled={isBusy} onPress={() => onSend(question)} />
            );
          })}
        </ScrollView>
      )}
      <View
        className={`mx-4 min-h-[52px] flex-row items-center rounded-[26px] border bg-fill pl-4 pr-1 ${isFocused ? 'border-accent' : 'border-transparent'}`}
      >
        <TextInput
          aria-label={t('inputLabel')}
          aria-disabled={isDisabled}
          className="max-h-32 min-w-0 flex-1 py-3 font-regular text-[17px] text-foreground"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={disabledReason ?? t('placeholder')}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          readOnly={isDisabled}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          blurOnSubmit
          enterKeyHint="send"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
        <View className="self-end pb-[3px]">
          <IconButton
            icon={ArrowUp}
            label={t('send')}
            variant="primary"
            disabled={!canSendDraft}
            accessibilityHint={disabledReason}
            onPress={sendDraft}
          />
        </View>
      </View>
      <View className={`flex-row gap-3 px-6 ${draft ? 'justify-between' : 'justify-center'}`}>
        <Text variant="caption" tone="secondary" className="shrink">
          {t('common:noAdvice')}
        </Text>
        {draft !== '' && <CharacterCounter length={draft.length} />}
      </View>
    </View>
  );
}

function CharacterCounter({ length }: { length: number }) {
  const { t } = useTranslation('ask');
  return (
    <Text
      variant="caption"
      isNumeric
      tone={length < MAX_QUESTION_LENGTH ? 'secondary' : 'warning'}
      aria-label={t('characterCountLabel', { length, limit: MAX_QUESTION_LENGTH })}
    >
      {`${length}/${MAX_QUESTION_LENGTH}`}
    </Text>
  );
}
