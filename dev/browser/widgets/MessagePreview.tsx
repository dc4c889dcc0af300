type Props = { title: string; detail: string };

export default function MessagePreview({ title, detail }: Props) {
  return (
    <span className="widget-message">
      <span className="widget-title">{title}</span>
      {detail}
    </span>
  );
}
