import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react'

import { ServicesContext } from '@/hooks/use-services'

import { CrashScreen, type CrashScope } from './crash-screen'

/** Reports an error that `children` throw while rendering, and offers to mount them again. */
export class CrashBoundary extends Component<
  PropsWithChildren<{ scope: CrashScope }>,
  { hasCrashed: boolean }
> {
  static override contextType = ServicesContext
  override state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  override componentDidCatch(error: unknown): void {
    const services = this.context as ContextType<typeof ServicesContext>
    services?.crashReporter.reportError(error)
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <CrashScreen
        scope={this.props.scope}
        onRecover={() => this.setState({ hasCrashed: false })}
      />
    )
  }
}
