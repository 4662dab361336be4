import { useRef, type ComponentRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

export type SearchMode = 'bus' | 'bike';

/** Longer than any name, so that a pasted document stays cheap to search and to show. */
const MAX_QUERY_LENGTH = 80;
/** The field has one line, in which the placeholder has to fit. */
const MAX_FONT_SCALE = 1.3;
const HEIGHT = 50;

function SearchBoxFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const goBack = useGoBack();
  return (
    <Card style={styles.frame}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        color={colors.secondaryText}
        onPress={goBack}
      />
      {children}
    </Card>
  );
}

function SearchIcon(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.icon}>
      <Icon name="magnify" color={colors.secondaryText} size={25} />
    </View>
  );
}

interface SearchBoxProps {
  mode: SearchMode;
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The floating search field, with the screen's back button. It takes the focus when it mounts. */
export function SearchBox({ mode, query, onChangeQuery }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  const clearQuery = (): void => {
    onChangeQuery('');
    input.current?.focus();
  };

  return (
    <SearchBoxFrame>
      <TextInput
        ref={input}
        testID={`capped-text:${MAX_FONT_SCALE}`}
        role="searchbox"
        aria-label={t(`search.placeholder.${mode}`)}
        placeholder={t(`search.placeholder.${mode}`)}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {query ? (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          color={colors.secondaryText}
          onPress={clearQuery}
        />
      ) : (
        <SearchIcon />
      )}
    </SearchBoxFrame>
  );
}

interface SearchBoxButtonProps {
  mode: SearchMode;
  onPress: () => void;
}

/** Looks like a `SearchBox`, over a map, and opens the search screen. */
export function SearchBoxButton({ mode, onPress }: SearchBoxButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const placeholder = t(`search.placeholder.${mode}`);
  return (
    <SearchBoxFrame>
      <Pressable
        role="button"
        aria-label={`${t('search.open')}: ${placeholder}`}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <AppText
          color={colors.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.placeholder}
        >
          {placeholder}
        </AppText>
        <SearchIcon />
      </Pressable>
    </SearchBoxFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { width: TOUCH_TARGET, alignItems: 'center' },
  button: { flex: 1, minHeight: HEIGHT, flexDirection: 'row', alignItems: 'center' },
  placeholder: { flex: 1 },
  pressed: { opacity: 0.55 },
});
