import { Button, Table, Text, TextInput } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { formatNumber, t } from '@/platform/i18n';
import { Panel } from './page';

const PAGE = 50;

interface Props<Row> {
  title?: string;
  rows: Row[];
  /** Cells by heading. The search looks in those that are text. */
  columns: Record<string, (row: Row) => ReactNode>;
  actions?: (row: Row) => ReactNode;
  empty: string;
}

export function DataTable<Row>({ title, rows, columns, actions, empty }: Props<Row>): ReactElement {
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const cells = { ...columns, ...(actions && { [t('Actions', '작업')]: actions }) };
  const wanted = search.trim().toLowerCase();
  const matches = (cell: ReactNode): boolean =>
    typeof cell === 'string' && cell.toLowerCase().includes(wanted);
  const found = wanted
    ? rows.filter((row) => Object.values(columns).some((cell) => matches(cell(row))))
    : rows;
  return (
    <Panel title={title}>
      {rows.length > 5 && (
        <TextInput
          type="search"
          maw={320}
          aria-label={t('Search', '검색')}
          placeholder={t('Search', '검색')}
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
      )}
      {found.length === 0 ? (
        <Text c="dimmed">{rows.length === 0 ? empty : t('Nothing matches.', '일치하는 항목이 없어요.')}</Text>
      ) : (
        <Table.ScrollContainer type="native" minWidth={0} tabIndex={0}>
          <Table>
            <Table.Thead>
              <Table.Tr>
                {Object.keys(cells).map((heading) => (
                  <Table.Th key={heading}>{heading}</Table.Th>
                ))}
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {found.slice(0, limit).map((row, index) => (
                <Table.Tr key={index}>
                  {Object.entries(cells).map(([heading, cell]) => (
                    <Table.Td key={heading}>{cell(row)}</Table.Td>
                  ))}
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
      )}
      {found.length > limit && (
        <Button variant="subtle" onClick={() => setLimit(limit + 4 * PAGE)}>
          {t(
            `Show more (${formatNumber(found.length)} in all)`,
            `더 보기(전체 ${formatNumber(found.length)}건)`,
          )}
        </Button>
      )}
    </Panel>
  );
}

export const RowButton = ({
  label = t('Edit', '수정'),
  onClick,
}: {
  label?: string;
  onClick: () => void;
}): ReactElement => (
  <Button variant="subtle" size="xs" onClick={onClick}>
    {label}
  </Button>
);
