import { unitName } from '@mercado-textil/domain/amounts';
import { priceSuffix } from '@mercado-textil/domain/listing/pricing';
import { PACKS } from '@mercado-textil/domain/listing/terms';
import { tradeTermLines } from '@mercado-textil/domain/listing/tradeTerms';
import { capitalized } from '@mercado-textil/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { readForm } from '../../services/posting/draftForm';
import { fieldOf } from '../../services/posting/steps';
import { Card, Chip, ChipRow, Divider, Field, FoldRow, SwitchRow, TextField } from '../kit';
import { WizardField } from './WizardField';
import { NeededByField } from './NeededByField';
import { TierFields } from './TierFields';

const FIELDS = ['priceTiers', 'pack', 'plusVat', 'sku', 'neededBy'];
const isTradeTerm = (path: string) => FIELDS.includes(fieldOf(path));

/** The optional terms of the trade, folded away behind a line that sums them up. */
export function TradeTermFields({ draft, errors, change }: Omit<StepProps, 'showField'>) {
    const { tradeTerms: words, posting } = useTexts();
    const language = useLanguage();
    const { form } = draft;
    const [open, setOpen] = useState(false);
    if (!open && Object.keys(errors).some(isTradeTerm)) setOpen(true);

    const { fields } = readForm(form, []);
    const stated = [
        ...(fields.pack || fields.plusVat ? [capitalized(priceSuffix(fields, language))] : []),
        ...tradeTermLines({ ...fields, attributes: {} }, language),
    ].join(' · ');
    const summary = stated && form.filledIn.some(isTradeTerm) ? posting.review.summary(stated) : stated;

    return (
        <Card flush>
            <FoldRow
                label={words.title[form.kind]}
                hint={summary || words.hint[form.kind]}
                open={open}
                onChange={setOpen}
            />
            {open && (
                <>
                    <Divider />
                    <View style={styles.fields}>
                        {form.kind === 'offer' ? (
                            <WizardField field="priceTiers">
                                <TierFields draft={draft} errors={errors} change={change} />
                            </WizardField>
                        ) : (
                            <WizardField field="neededBy">
                                <NeededByField
                                    value={form.neededBy}
                                    onChange={(neededBy) => change({ neededBy })}
                                    error={errors.neededBy}
                                />
                            </WizardField>
                        )}
                        <WizardField field="pack">
                            <Field label={words.pack} error={errors.pack}>
                                <ChipRow>
                                    {PACKS.map((pack) => (
                                        <Chip
                                            key={pack}
                                            label={capitalized(unitName(pack, language))}
                                            selected={pack === fields.pack}
                                            onPress={() =>
                                                change(pack === fields.pack ? { pack: null } : { unit: 'piece', pack })
                                            }
                                        />
                                    ))}
                                </ChipRow>
                            </Field>
                        </WizardField>
                        {form.kind === 'offer' && (
                            <WizardField field="sku">
                                <TextField
                                    label={words.sku.label}
                                    hint={words.sku.hint}
                                    autoCapitalize="characters"
                                    autoCorrect={false}
                                    value={form.sku}
                                    onChangeText={(sku) => change({ sku })}
                                    error={errors.sku}
                                />
                            </WizardField>
                        )}
                    </View>
                    <Divider />
                    <SwitchRow label={words.plusVat} value={form.plusVat} onChange={(plusVat) => change({ plusVat })} />
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ fields: { padding: space.md, gap: space.md } });
