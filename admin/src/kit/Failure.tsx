export const Failure = ({ error }: { error: Error | null }) =>
  error && (
    <p role="alert" className="failure">
      {error.message}
    </p>
  );
