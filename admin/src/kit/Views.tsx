import { Link, useSearchParams } from 'wouter';

type Choices<View> = readonly [View, ...View[]];

/** The view that the address names with `?view=`, or else the first. */
export function useView<View extends { name: string }>(views: Choices<View>): View {
  const [params] = useSearchParams();
  return views.find(({ name }) => name === params.get('view')) ?? views[0];
}

export function Views({ views }: { views: Choices<{ name: string; label: string }> }) {
  const shown = useView(views);
  return (
    <nav aria-label="Views" className="tabs">
      {views.map(({ name, label }) => (
        <Link
          key={name}
          href={`~${location.pathname}?view=${name}`}
          aria-current={name === shown.name}>
          {label}
        </Link>
      ))}
    </nav>
  );
}
