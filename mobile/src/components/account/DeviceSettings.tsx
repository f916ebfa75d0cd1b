import type { Language } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useLanguage, useTexts } from '../../i18n';
import { syncLanguage } from '../../services/session';
import { setPreferences, usePreferences } from '../../stores/preferences';
import { Card, Field, Row, RowGroup, Segmented } from '../kit';

// Each in its own words, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
    { value: 'es', label: 'Español' },
    { value: 'en', label: 'English' },
] as const;
const THEMES = ['system', 'light', 'dark'] as const;

function chooseLanguage(language: Language) {
    setPreferences({ language });
    syncLanguage();
}

/** What guests get too: language, theme and the legal pages. */
export function DeviceSettings() {
    const { account } = useTexts();
    const navigation = useNavigation();
    const language = useLanguage();
    const theme = usePreferences((preferences) => preferences.theme);
    return (
        <>
            <Card>
                <Field label={account.language}>
                    <Segmented
                        label={account.language}
                        options={LANGUAGE_OPTIONS}
                        value={language}
                        onChange={chooseLanguage}
                    />
                </Field>
                <Field label={account.theme}>
                    <Segmented
                        label={account.theme}
                        options={THEMES.map((value) => ({ value, label: account.themes[value] }))}
                        value={theme}
                        onChange={(chosen) => setPreferences({ theme: chosen })}
                    />
                </Field>
            </Card>
            <RowGroup title={account.groups.legal}>
                <Row
                    icon="document-text-outline"
                    label={account.legal.terms}
                    onPress={() => navigation.navigate('Legal', { page: 'terms' })}
                />
                <Row
                    icon="lock-closed-outline"
                    label={account.legal.privacy}
                    onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
                />
            </RowGroup>
        </>
    );
}
