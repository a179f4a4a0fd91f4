import { printColors } from '@/design-system/tokens';

import { css } from './html';

const { surface, hairline, textSecondary } = printColors;

export const RESULT_STYLES = css`
  .verdict {
    display: flex;
    align-items: center;
    gap: 24px;
    padding: 14px 18px;
    border-left: 6px solid var(--tone);
    background: var(--tint);
  }
  .verdict .finding {
    flex: 1;
  }
  .verdict .title {
    font-size: 22px;
    line-height: 1.2;
    font-weight: 800;
    letter-spacing: -0.3px;
    color: var(--tone);
  }
  .verdict .advice {
    margin: 2px 0 3px;
    font-size: 13px;
    font-weight: 700;
  }
  .verdict dl {
    max-width: 45%;
    text-align: right;
  }
  .verdict dt {
    font-size: 11.5px;
    color: inherit;
  }
  .verdict dd {
    font-size: 38px;
    line-height: 1.1;
    font-weight: 800;
    letter-spacing: -1px;
  }
  .verdict dd small {
    font-size: 13px;
  }
  .figures {
    display: grid;
  }
  .figures > div {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    padding: 7px 8px 6px 0;
    border-bottom: 1px solid ${hairline};
  }
  .figures dd {
    font-size: 18px;
    line-height: 1.25;
    font-weight: 700;
    letter-spacing: -0.3px;
  }
  dd small {
    font-size: 10px;
    font-weight: 400;
    letter-spacing: 0;
  }
  .figures .toned {
    font-size: 14px;
    letter-spacing: 0;
  }
  .bar {
    display: block;
    min-width: 56px;
    height: 9px;
    margin-top: 3px;
    background: ${surface};
  }
  .bar > span {
    display: block;
    height: 100%;
    background: var(--tone);
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 2px 16px;
  }
  .legend > span {
    display: flex;
    align-items: center;
    gap: 5px;
  }
  .legend svg {
    flex: none;
  }
`;

export const TABLE_STYLES = css`
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 10.5px;
  }
  th,
  td {
    padding: 2.5px 12px 2.5px 0;
    border-bottom: 1px solid ${hairline};
    text-align: left;
    vertical-align: top;
  }
  th {
    font-weight: 400;
    color: ${textSecondary};
    overflow-wrap: break-word;
  }
  thead th {
    padding-top: 5px;
    font-size: 10px;
    vertical-align: bottom;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  .number {
    text-align: right;
  }
  td.number,
  td.label-cell {
    white-space: nowrap;
  }
  .wide-text {
    width: 48%;
    padding-left: 12px;
  }
  tbody th {
    width: 46%;
  }
`;
