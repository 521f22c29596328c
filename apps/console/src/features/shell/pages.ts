import {
  BookOpen,
  ChartColumn,
  Coins,
  Flag,
  HeartPulse,
  ReceiptText,
  ScrollText,
  Server,
  Settings,
  Ticket,
  UserRoundX,
  Users,
  Utensils,
  type IconNode,
} from 'lucide';
import { lazy, type ComponentType } from 'react';
import { loadCouponsPage, loadStatementsPage } from '@/features/coupons';
import { loadAuditPage, loadStaffPage } from '@/features/staff';
import { t } from '@/platform/i18n';

const page = (
  path: string,
  icon: IconNode,
  label: string,
  load: () => Promise<{ default: ComponentType<{ isAdmin: boolean }> }>,
) => ({ path, icon, label, Content: lazy(load) });

const programme = [
  page('/', ChartColumn, t('Dashboard', '대시보드'), () => import('@/features/dashboard')),
  page('/missions', Flag, t('Missions', '미션'), () => import('@/features/missions')),
  page('/lessons', BookOpen, t('Lessons', '학습'), () => import('@/features/lessons')),
  page('/foods', Utensils, t('Foods', '음식'), () => import('@/features/foods')),
  page('/coupons', Ticket, t('Stores and coupons', '매장과 쿠폰'), loadCouponsPage),
  page('/statements', ReceiptText, t('Statements', '정산'), loadStatementsPage),
];
const campus = [
  page('/adjustments', Coins, t('Adjust points', '포인트 조정'), () => import('@/features/adjustments')),
  page('/deletions', UserRoundX, t('Deletions', '삭제 요청'), () => import('@/features/deletion')),
  page('/settings', Settings, t('Campus settings', '캠퍼스 설정'), () => import('@/features/campus')),
  page('/ranges', HeartPulse, t('Reference ranges', '참고 범위'), () => import('@/features/checkups')),
];
const administration = [
  page('/staff', Users, t('Staff', '담당자'), loadStaffPage),
  page('/audit', ScrollText, t('Audit log', '감사 기록'), loadAuditPage),
  page('/status', Server, t('System status', '시스템 상태'), () => import('@/features/operations')),
];

/** The side navigation, in its groups. */
export const pagesFor = (isAdmin: boolean): (typeof programme)[] =>
  isAdmin ? [programme, campus, administration] : [programme, campus];
