import { Typography } from 'antd';

/** A line of small, muted text. Props go to Typography.Text. */
export function Caption(props) {
  return <Typography.Text type="secondary" style={{ fontSize: 12 }} {...props} />;
}
