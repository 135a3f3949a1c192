import { type ReactNode, useEffect, useRef } from 'react';

interface Props {
  title: string;
  action?: ReactNode;
  narrow?: boolean;
  children: ReactNode;
}

export function Page({ title, action, narrow, children }: Props) {
  const heading = useRef<HTMLHeadingElement>(null);
  // Nothing else tells a screen reader that the page changed.
  useEffect(() => heading.current?.focus(), []);

  return (
    <div className={narrow ? 'stack narrow card' : 'stack'}>
      <title>{`${title} · Intro Network admin`}</title>
      <div className="row apart">
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
        {action}
      </div>
      {children}
    </div>
  );
}
