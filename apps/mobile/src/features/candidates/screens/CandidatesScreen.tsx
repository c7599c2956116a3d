import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { ListBesideDetail } from '@/components/ListBesideDetail';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { SectionLabel } from '@/components/Rows';
import { EmptyView } from '@/components/StateViews';
import { TabPage } from '@/components/TabPage';
import { useLayout } from '@/theme/layout';
import { CandidateCard } from '../components/CandidateCard';
import { FilterBar } from '../components/FilterBar';
import { useCandidateList } from '../hooks/useCandidateList';
import { NO_FILTERS, useListFilters } from '../hooks/useListFilters';

const UNSCORED_HEADING = 'unscored';

interface CandidatesScreenProps {
  /** Drawn beside the list when there is room. */
  Detail: ComponentType<{ id: string; embedded?: boolean }>;
}

export function CandidatesScreen({ Detail }: CandidatesScreenProps): ReactElement {
  const { t } = useTranslation(['candidates', 'common']);
  const { isSplit } = useLayout();
  const { filters, change } = useListFilters();
  const { source, listed, unscored, counts } = useCandidateList(filters);
  const [openId, setOpenId] = useState<string>();
  const { job, stage, tags, q, threshold } = filters;
  const hidden = counts?.hidden_count ?? 0;
  const unscoredCount = counts?.unscored_count ?? 0;
  const withAnswers = counts?.would_pass_with_answers ?? 0;
  const nobodyPasses = listed.length === 0 && hidden + unscored.length > 0;

  const open = (id: string): void => (isSplit ? setOpenId(id) : router.push(`/candidate/${id}`));
  const add = {
    icon: Plus,
    label: t('add.title'),
    onPress: () => router.push(job ? `/add-candidate?job=${job}` : '/add-candidate'),
  };
  const empty =
    job || stage || q || tags.length > 0 || filters.unscoredOnly ? (
      <EmptyView
        icon={Users}
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={{ label: t('empty.clear'), onPress: () => change(NO_FILTERS) }}
      />
    ) : (
      <EmptyView icon={Users} title={t('empty.title')} message={t('empty.message')} action={add} />
    );
  const footer = (
    <Column>
      {unscoredCount > (counts?.unscored?.length ?? 0) && (
        <Button
          variant="tinted"
          label={t('smart.allUnscored', { count: unscoredCount })}
          onPress={() => change({ unscoredOnly: true })}
        />
      )}
      {hidden > 0 && (
        <Notice
          title={withAnswers > 0 ? t('smart.hidden', { count: hidden, threshold }) : undefined}
          message={
            withAnswers > 0
              ? t('smart.withAnswers', { count: withAnswers })
              : t('smart.hidden', { count: hidden, threshold })
          }
          action={{ label: t('smart.showHidden'), onPress: () => change({ smart: false }) }}
        />
      )}
    </Column>
  );

  return (
    <ListBesideDetail
      list={
        <TabPage
          title={t('common:tabs.candidates')}
          action={add}
          scroll={false}
          toolbar={<FilterBar filters={filters} change={change} />}
        >
          <PagedList
            // A new filter starts at the top.
            key={JSON.stringify(filters)}
            items={unscored.length > 0 ? ([...listed, UNSCORED_HEADING, ...unscored] as const) : listed}
            keyOf={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            renderItem={(item) =>
              typeof item === 'string' ? (
                <SectionLabel>{t('smart.unscored')}</SectionLabel>
              ) : (
                <CandidateCard candidate={item} selected={isSplit && item.id === openId} onOpen={open} />
              )
            }
            source={source}
            header={nobodyPasses ? <Notice message={t('smart.nobodyPasses', { threshold })} /> : null}
            empty={nobodyPasses ? <></> : empty}
            footer={footer}
          />
        </TabPage>
      }
      detail={
        openId ? (
          <Detail key={openId} id={openId} embedded />
        ) : (
          <EmptyView icon={Users} title={t('empty.detailTitle')} message={t('empty.detailMessage')} />
        )
      }
    />
  );
}
