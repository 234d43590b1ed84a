import { Component, type ReactElement, type ReactNode } from 'react';
import { recordError } from '../../../core/runtime/logging/error-log';
import { useRuntime } from '../../../hooks/runtime/use-runtime';
import { ErrorText } from '../../../ui/elements/error-text';
import { useTranslator } from '../../../ui/use-translator';

/** Confines an error in rendering a card to that card. A new `key` renders `children` again. */
export function CardBoundary({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  return (
    <ErrorBoundary
      fallback={<ErrorText message={t('This card can’t be shown. Open it in Actual.')} />}
      onError={(error) => recordError(runtime, 'Screen /reports', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

interface ErrorBoundaryProps {
  fallback: ReactNode;
  onError: (error: unknown) => void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}
