import type {
    FlagCase,
    HiddenListing,
    PendingVerification,
    ReportCase,
    ReviewedListing,
    Standing,
} from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { useUser } from '../../stores/session';
import { Avatar, Divider, Pill, Row, Text } from '../kit';
import { ListingThumbnail } from '../listing/ListingThumbnail';
import { CaseCard } from './CaseCard';
import { decisionAction } from './decisionAction';

function MemberRow({ member }: { member: Standing }) {
    const texts = useTexts().trust.moderation;
    const language = useLanguage();
    const navigation = useNavigation();
    const facts = [
        texts.joined(formatAgo(member.memberSince, language)),
        texts.history(member.reports.actioned, member.reports.dismissed),
        ...(member.suspended ? [texts.suspendedTag] : []),
    ];
    return (
        <Row
            leading={<Avatar name={member.businessName} uri={member.logoUrl} />}
            label={member.businessName}
            hint={facts.join('\n')}
            onPress={() => navigation.navigate('Poster', { id: member.id })}
        />
    );
}

function ListingRow({ listing }: { listing: ReviewedListing }) {
    const { common, trust } = useTexts();
    const navigation = useNavigation();
    const { id, status, hiddenReason, thumbnail, category } = listing;
    const opens = status !== 'draft' && status !== 'removed';
    return (
        <Row
            leading={<ListingThumbnail thumbnail={thumbnail} category={category} style={styles.thumbnail} />}
            label={listing.title}
            hint={hiddenReason ? trust.moderation.hiddenBy[hiddenReason] : common.statuses[status]}
            onPress={opens ? () => navigation.navigate('Listing', { id }) : undefined}
        />
    );
}

export function ReportCard({ reportCase: { id, member, listing, reports, reportCount } }: { reportCase: ReportCase }) {
    const { trust } = useTexts();
    const texts = trust.moderation;
    const language = useLanguage();
    const isOwn = useUser()?.id === member.id;
    const actions = [
        decisionAction('dismiss', id),
        listing && listing.status !== 'removed' && decisionAction('hide', listing.id),
        !member.suspended && !isOwn && decisionAction('suspend', member.id),
    ];
    return (
        <CaseCard member={member} actions={actions}>
            {listing && <ListingRow listing={listing} />}
            <MemberRow member={member} />
            <Divider />
            <View style={styles.body}>
                <Pill label={texts.openReports(reportCount)} tone="warning" icon="flag" />
                {reports.map((report) => (
                    <View key={report.id}>
                        <Text variant="label">{trust.report.reasons[report.reason]}</Text>
                        {report.note ? <Text variant="small">{report.note}</Text> : null}
                        <Text variant="caption" color="muted">
                            {texts.reportedBy(report.reporterName, formatAgo(report.createdAt, language))}
                        </Text>
                    </View>
                ))}
                {reportCount > reports.length && (
                    <Text variant="small" color="muted">
                        {texts.olderReports(reportCount - reports.length)}
                    </Text>
                )}
            </View>
        </CaseCard>
    );
}

export function FlagCard({ flagCase: { id, member, flags } }: { flagCase: FlagCase }) {
    const texts = useTexts().trust.moderation;
    const isOwn = useUser()?.id === member.id;
    // Each listing once, and null for the profile.
    const places = [...new Map(flags.map(({ listing }) => [listing?.id, listing])).values()];
    const only = places.length === 1 ? places[0] : null;
    const actions = [
        decisionAction('clear', id),
        !!only && only.status !== 'removed' && only.status !== 'hidden' && decisionAction('hide', only.id),
        !isOwn && decisionAction('suspend', member.id),
    ];
    return (
        <CaseCard member={member} actions={actions}>
            <MemberRow member={member} />
            {places.map((listing) => (
                <View key={listing?.id ?? member.id}>
                    <Divider />
                    {listing && <ListingRow listing={listing} />}
                    <View style={styles.body}>
                        {!listing && <Text variant="label">{texts.inProfile}</Text>}
                        {flags
                            .filter((flag) => flag.listing?.id === listing?.id)
                            .map((flag) => (
                                <View key={flag.id} style={styles.finding}>
                                    <Pill label={texts.signals[flag.signal]} tone="warning" icon="warning" />
                                    <Text variant="small" selectable>{`“${flag.excerpt}”`}</Text>
                                </View>
                            ))}
                    </View>
                </View>
            ))}
        </CaseCard>
    );
}

export function RfcLine({ request }: { request: PendingVerification }) {
    const { verification, moderation } = useTexts().trust;
    const language = useLanguage();
    return (
        <View style={styles.rfc}>
            <Text variant="bodyStrong" selectable>{`${verification.rfc} ${request.rfc}`}</Text>
            <Text variant="small" color="muted">
                {moderation.asked(formatAgo(request.createdAt, language))}
            </Text>
            {request.rfcInUse && <Pill label={moderation.rfcInUse} tone="danger" icon="warning" />}
        </View>
    );
}

export function VerificationCard({ request, onReview }: { request: PendingVerification; onReview: () => void }) {
    const texts = useTexts().trust.moderation;
    return (
        <CaseCard
            member={request.member}
            actions={[{ label: texts.review, icon: 'document-text-outline', onPress: onReview }]}
        >
            <MemberRow member={request.member} />
            <Divider />
            <View style={styles.body}>
                <RfcLine request={request} />
            </View>
        </CaseCard>
    );
}

export function HiddenCard({ listing }: { listing: HiddenListing }) {
    return (
        <CaseCard member={listing.member} actions={[decisionAction('restore', listing.id)]}>
            <ListingRow listing={listing} />
            <MemberRow member={listing.member} />
        </CaseCard>
    );
}

export function SuspendedCard({ member }: { member: Standing }) {
    return (
        <CaseCard member={member} actions={[decisionAction('reinstate', member.id)]}>
            <MemberRow member={member} />
        </CaseCard>
    );
}

const styles = StyleSheet.create({
    thumbnail: { width: size.touch, height: size.touch },
    body: { gap: space.smd, paddingHorizontal: space.md, paddingVertical: space.smd },
    finding: { gap: space.xs },
    rfc: { gap: space.xs },
});
