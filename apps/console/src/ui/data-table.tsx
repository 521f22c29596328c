import './data-table.css';
import { Button, Group, Table, Text, TextInput, Title, UnstyledButton } from '@mantine/core';
import { Search } from 'lucide';
import { useState, type ReactElement, type ReactNode } from 'react';
import { formatNumber, language, t } from '@/platform/i18n';
import { isFigure, shownAs, valueOf, type Cell } from './cells';
import { Icon } from './icon';
import { Panel } from './page';

const PAGE = 50;
const { compare } = new Intl.Collator(language, { numeric: true });

type Column<Row> = (row: Row) => Cell;

interface Props<Row> {
  title?: string;
  rows: Row[];
  /** Cells by heading. The search looks in those that are text. */
  columns: Record<string, Column<Row>>;
  actions?: (row: Row) => ReactNode;
  empty?: string;
}

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function matching<Row>(rows: Row[], columns: Column<Row>[], search: string): Row[] {
  const words = folded(search).match(/\S+/g);
  if (!words) return rows;
  return rows.filter((row) => {
    const text = folded(
      columns
        .map((cell) => valueOf(cell(row)))
        .filter((value) => typeof value === 'string')
        .join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}

const sorted = <Row,>(rows: Row[], column: Column<Row>, direction: number): Row[] =>
  rows
    .map((row) => ({ row, key: valueOf(column(row)) }))
    .sort(
      ({ key: a }, { key: b }) =>
        direction * (typeof a === 'number' && typeof b === 'number' ? a - b : compare(String(a), String(b))),
    )
    .map(({ row }) => row);

export function DataTable<Row>({ title, rows, columns, actions, empty }: Props<Row>): ReactElement {
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState({ by: '', direction: 1 });
  const [limit, setLimit] = useState(PAGE);
  const matches = matching(rows, Object.values(columns), search);
  const sortColumn = columns[order.by];
  const found = sortColumn ? sorted(matches, sortColumn, order.direction) : matches;
  const [first] = found;
  const isSearchable = rows.length > 5 || search !== '';
  return (
    <Panel>
      {(title !== undefined || isSearchable) && (
        <Group justify="space-between">
          {title && <Title order={2}>{title}</Title>}
          {isSearchable && (
            <TextInput
              type="search"
              w={{ base: '100%', xs: 280 }}
              leftSection={<Icon of={Search} />}
              aria-label={t('Search', '검색')}
              placeholder={t('Search', '검색')}
              value={search}
              onChange={(event) => setSearch(event.target.value)}
            />
          )}
        </Group>
      )}
      {first === undefined ? (
        <Text c="dimmed" role="status">
          {rows.length === 0 ? empty : t('Nothing matches.', '일치하는 항목이 없어요.')}
        </Text>
      ) : (
        <Table.ScrollContainer type="native" minWidth={0}>
          <Table className="data-table">
            <Table.Thead>
              <Table.Tr>
                {Object.entries(columns).map(([heading, cell]) => {
                  const direction = order.by === heading ? order.direction : 0;
                  return (
                    <Table.Th
                      key={heading}
                      mod={{ end: isFigure(cell(first)) }}
                      aria-sort={direction === 0 ? undefined : direction > 0 ? 'ascending' : 'descending'}
                    >
                      <UnstyledButton onClick={() => setOrder({ by: heading, direction: -direction || 1 })}>
                        {heading}
                        {direction !== 0 && <span aria-hidden>{direction > 0 ? ' ↑' : ' ↓'}</span>}
                      </UnstyledButton>
                    </Table.Th>
                  );
                })}
                {actions && (
                  <Table.Th mod="end" pr={20}>
                    {t('Actions', '작업')}
                  </Table.Th>
                )}
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {found.slice(0, limit).map((row, index) => (
                <Table.Tr key={index}>
                  {Object.entries(columns).map(([heading, column]) => {
                    const cell = column(row);
                    return (
                      <Table.Td key={heading} data-label={heading} mod={{ end: isFigure(cell) }}>
                        {shownAs(cell)}
                      </Table.Td>
                    );
                  })}
                  {actions && <Table.Td mod="end">{actions(row)}</Table.Td>}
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
