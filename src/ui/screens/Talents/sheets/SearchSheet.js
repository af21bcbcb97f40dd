import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { colors } from 'assets/theme';
import { searchTalents } from 'domain/talents/search';
import { BottomSheet } from 'ui/components/BottomSheet';
import { CardRow, getRowPosition } from 'ui/components/CardRow';
import { EmptyState } from 'ui/components/EmptyState';
import { SearchField } from 'ui/components/SearchField';
import { Text } from 'ui/primitives/Text';
import { TalentIcon } from 'ui/widgets/talents/TalentIcon';
import { TalentText } from 'ui/widgets/talents/TalentText';
import { styles } from './styles';

/**
 * Finds a talent of trees by its name or text.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {import('domain/talents/rules').TalentTree[]} props.trees
 * @param {(match: import('domain/talents/search').TalentMatch) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function SearchSheet({ visible, trees, onSelect, onClose }) {
    const { t } = useTranslation();
    return (
        <BottomSheet
            visible={visible}
            title={t('talents.search.title')}
            onClose={onClose}
            scrollable={false}
            fullHeight
        >
            <TalentSearch trees={trees} onSelect={onSelect} />
        </BottomSheet>
    );
}

function TalentSearch({ trees, onSelect }) {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const query = useDeferredValue(text);
    const matches = searchTalents(trees, query);
    const emptyKey = query.trim() === '' ? 'talents.search.start' : 'talents.search.none';

    return (
        <>
            <SearchField
                autoFocus
                label={t('talents.search.field')}
                value={text}
                onChangeText={setText}
                style={styles.searchField}
            />
            <FlatList
                data={matches}
                keyExtractor={({ node, talent }) => `${node.id}/${talent.id}`}
                keyboardShouldPersistTaps='handled'
                keyboardDismissMode='on-drag'
                contentContainerStyle={styles.searchList}
                renderItem={({ item, index }) => (
                    <MatchRow match={item} onPress={() => onSelect(item)} {...getRowPosition(index, matches.length)} />
                )}
                ListEmptyComponent={
                    <EmptyState
                        compact
                        glyph='spell-book'
                        title={t(`${emptyKey}Title`)}
                        message={t(`${emptyKey}Message`)}
                    />
                }
            />
        </>
    );
}

function MatchRow({ match: { tree, talent }, ...rowProps }) {
    return (
        <CardRow label={`${talent.name}, ${tree.name}`} {...rowProps}>
            <TalentIcon talent={talent} size={40} />
            <View style={styles.matchTexts}>
                <View style={styles.matchTitleRow}>
                    <Text weight='semibold' numberOfLines={2} style={styles.matchName}>
                        {talent.name}
                    </Text>
                    <Text variant='micro' color={colors.accent} numberOfLines={1} style={styles.matchTreeName}>
                        {tree.name}
                    </Text>
                </View>
                <TalentText talent={talent} rank={1} variant='caption' color={colors.textSecondary} numberOfLines={2} />
            </View>
        </CardRow>
    );
}
