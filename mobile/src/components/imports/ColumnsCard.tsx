import type { ColumnRole, ImportDetail, ImportTable } from '@mercado-textil/domain';
import { COLUMN_ROLE_NAMES, COMMON_COLUMN_ROLES } from '@mercado-textil/domain/priceLists/columnRoles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useCorrection } from '../../hooks/imports/useCorrection';
import { useLanguage, useTexts } from '../../i18n';
import { Card, Divider, FoldRow, PickerField, SwitchRow } from '../kit';

const UNUSED = 'unused';

interface TableColumnsProps {
    importId: string;
    table: ImportTable;
    position: number;
    /** Among several, a table can be left out. */
    isAlone: boolean;
}

function TableColumns({ importId, table, position, isAlone }: TableColumnsProps) {
    const { columns: words, start } = useTexts().imports;
    const language = useLanguage();
    const { correct, pending } = useCorrection(importId);
    const included = pending?.tables?.[0]?.included ?? table.included;
    const optionsWith = (current: ColumnRole | null) => [
        { value: UNUSED as ColumnRole | typeof UNUSED, label: words.unused },
        ...[...new Set([...COMMON_COLUMN_ROLES, ...(current ? [current] : [])])].map((role) => ({
            value: role,
            label: COLUMN_ROLE_NAMES[role][language],
        })),
    ];

    return (
        <>
            <Divider />
            {!isAlone && (
                <SwitchRow
                    label={words.table(table.sheet, position + 1)}
                    hint={start.rows(table.rows)}
                    value={included}
                    onChange={(value) => correct({ tables: [{ table: position, included: value }] })}
                />
            )}
            {included && (
                <View style={styles.columns}>
                    {table.columns.map(({ index, label, role, example }) => {
                        const [sent] = pending?.columns?.filter(({ column }) => column === index) ?? [];
                        return (
                            <PickerField
                                key={index}
                                label={label || words.unnamed(index + 1)}
                                hint={words.example(example)}
                                options={optionsWith(role)}
                                value={(sent ? sent.role : role) ?? UNUSED}
                                onChange={(value) =>
                                    correct({
                                        columns: [
                                            { table: position, column: index, role: value === UNUSED ? null : value },
                                        ],
                                    })
                                }
                            />
                        );
                    })}
                </View>
            )}
        </>
    );
}

/** What each column was taken to mean, folded away until the seller wants to correct it. */
export function ColumnsCard({ detail: { id, tables } }: { detail: ImportDetail }) {
    const words = useTexts().imports.columns;
    const language = useLanguage();
    const [open, setOpen] = useState(false);
    const roles = new Set(tables.flatMap(({ columns, included }) => (included ? columns.map(({ role }) => role) : [])));
    const names = COMMON_COLUMN_ROLES.filter((role) => roles.has(role)).map(
        (role) => COLUMN_ROLE_NAMES[role][language],
    );
    return (
        <Card flush>
            <FoldRow icon="grid-outline" label={words.title} hint={names.join(', ')} open={open} onChange={setOpen} />
            {open &&
                tables.map((table, position) => (
                    <TableColumns
                        key={position}
                        importId={id}
                        table={table}
                        position={position}
                        isAlone={tables.length === 1}
                    />
                ))}
        </Card>
    );
}

const styles = StyleSheet.create({ columns: { gap: space.md, padding: space.md } });
