import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { FormTextInput } from '@/components/form/FormTextInput';
import { bodySchema, getBodyLength, MAX_BODY_LENGTH, normalizeBody } from '@/domain/feedback';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useViewedItem } from '@/hooks/useViewedItem';
import { useServices } from '@/providers/ServicesContext';
import { playLightHaptic } from '@/services/haptics';
import { getNowMs } from '@/stores/clockStore';
import { enqueueMessage, saveDraft, useFeedbackDraftStore } from '@/stores/feedbackStore';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AttachmentToggle } from './AttachmentToggle';

/** The composer shares a small screen with the keyboard and the thread. */
const MAX_FONT_SCALE = 1.4;
const resolver = yupResolver(object({ body: bodySchema }));

export function Composer(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { createId } = useServices();
  const viewedItem = useViewedItem();
  // Off by default: the nearest stop says where the rider is.
  const [isAttached, setIsAttached] = useState(false);
  const draft = useFeedbackDraftStore((state) => state.body);
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    resolver,
    defaultValues: { body: draft },
  });
  const body = useWatch({ control, name: 'body' });
  useDraftAutosave(body);

  const sendMessage = (values: { body: string }): void => {
    // Validation is asynchronous, so a double tap submits the same values twice.
    if (getValues('body') === '') return;
    const attachment = isAttached ? viewedItem : undefined;
    const sentAt = new Date(getNowMs()).toISOString();
    enqueueMessage({ body: normalizeBody(values.body), attachment, sentAt }, createId);
    saveDraft('');
    reset({ body: '' });
    setIsAttached(false);
    playLightHaptic();
  };

  const length = getBodyLength(body);
  const excessLength = length - MAX_BODY_LENGTH;
  // An oversized text is explained before any attempt to send it.
  const errorText =
    excessLength > 0
      ? t('feedback.errors.tooLong', { count: excessLength })
      : formState.errors.body?.message === 'empty' && t('feedback.errors.empty');
  const errorColor = colors.tones.error.text;

  return (
    <View
      style={[
        styles.composer,
        { paddingBottom: insets.bottom + 10, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      <View style={styles.optionsRow}>
        {viewedItem && (
          <AttachmentToggle
            name={viewedItem.name}
            isAttached={isAttached}
            maxFontScale={MAX_FONT_SCALE}
            onToggle={() => setIsAttached(!isAttached)}
          />
        )}
        <AppText
          variant="caption"
          aria-label={t('feedback.spokenLength', { length, maxLength: MAX_BODY_LENGTH })}
          color={excessLength > 0 ? errorColor : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.counter}
        >
          {`${length} / ${MAX_BODY_LENGTH}`}
        </AppText>
      </View>
      <View style={styles.inputRow}>
        <View style={styles.input}>
          <FormTextInput
            control={control}
            name="body"
            label={t('feedback.label')}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            contentStyle={styles.inputContent}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('feedback.send')}
          color={colors.inverseText}
          onPress={() => void handleSubmit(sendMessage)()}
          style={[styles.sendButton, { backgroundColor: colors.accent }]}
        />
      </View>
      {errorText ? (
        <AppText
          variant="secondary"
          role="alert"
          aria-live="polite"
          color={errorColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.error}
        >
          {errorText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: SCREEN_MARGIN, borderTopWidth: 1 },
  optionsRow: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 12 },
  counter: { flexGrow: 1, flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  input: { flex: 1 },
  inputContent: { maxHeight: 132, paddingTop: 14, paddingBottom: 14 },
  sendButton: { marginBottom: 4 },
  error: { marginTop: 6, marginHorizontal: 4 },
});
