.widgets {
  display: grid;
  gap: 16px;
  width: max-content;
  padding: 16px;
  border-radius: 32px;
  background: linear-gradient(#2c3042, #454132);
}

.widget {
  all: unset;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  width: 338px;
  height: 158px;
  padding: 14px 16px;
  border-radius: 22px;
  background: #14161b;
  color: #8f9ea3;
  font-size: 11px;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
  white-space: nowrap;
  cursor: pointer;

  &:focus-visible {
    outline: revert;
  }

  [data-status='out_of_range'] {
    color: #f05a5a;
  }
}

.widgets[data-stale='false'] [data-status='in_range'] {
  color: #19c37d;
}

.widgets[data-stale='true'] .widget-caption {
  color: #f3b34a;
}

.widget-small {
  width: 158px;
  gap: 2px;
}

.widget-medium {
  --row-height: 24px;
}

.widget-large {
  --row-height: 27px;
  height: 354px;
}

.widget-title {
  overflow: hidden;
  color: #f4f7f8;
  font-size: 13px;
  font-weight: 600;
  text-overflow: ellipsis;
}

.widget-folder {
  color: #d6a832;
}

.widget-count {
  margin-block: auto;
  font-size: 48px;
  font-weight: 600;
}

.widget-header,
.widget-row {
  display: flex;
  align-items: center;
  gap: 8px;

  > :last-child {
    margin-left: auto;
  }
}

.widget-header {
  height: 22px;
}

.widget-row {
  height: var(--row-height);

  .widget-title {
    width: 112px;
  }
}

.widget-badge {
  padding: 3px 6px;
  border-radius: 6px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-weight: 600;
}

.widget-message {
  display: grid;
  gap: 4px;
  margin: auto;
  text-align: center;
  white-space: normal;
}
