import { createNoOps, type NativeHost } from '../../native-host';
import { listViews, type View } from '../../view-queries';

const EVENT_PRIORITIES = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** The host has no layout engine. A view that neither has a height nor fills its parent is as high as a list row. */
const DEFAULT_VIEW_HEIGHT = 48;

type EventHandler = (instanceHandle: unknown, eventName: string, payload: object) => void;
type Frame = [x: number, y: number, width: number, height: number];
type MeasureCallback = (...values: number[]) => void;

/** The committed views of the app, and the events that they send to React. */
export class ViewTree {
  root: View = { tag: 1, name: 'RootView', props: {}, children: [], instanceHandle: null };
  eventHandler: EventHandler | null = null;
  eventPriority = EVENT_PRIORITIES.default;
  /** Called after a commit for each view that is new or has new props. `previousView` is undefined for a new view. */
  readonly updateListeners: ((view: View, previousView: View | undefined) => void)[] = [];
  private readonly mountedViewsByTag = new Map<number, View>();

  constructor(private readonly host: NativeHost) {}

  /** Sends the event that `view` handles with the prop `on<eventName>`. User input is `discrete`. */
  sendEvent(view: View, eventName: string, payload = {}, priority: keyof typeof EVENT_PRIORITIES = 'default'): void {
    this.host.runtime.scheduleTask(() => {
      this.eventPriority = EVENT_PRIORITIES[priority];
      this.eventHandler?.(view.instanceHandle, `top${eventName}`, { target: view.tag, ...payload });
      this.eventPriority = EVENT_PRIORITIES.default;
    });
  }

  commitViews(children: View[]): void {
    this.root = { ...this.root, children };
    this.host.runtime.scheduleTask(() => this.mountView(this.root));
  }

  /** React clones the ancestors of a changed view, so a `view` that is already mounted has no changed descendant. */
  private mountView(view: View): void {
    const previousView = this.mountedViewsByTag.get(view.tag);
    if (view === previousView) {
      return;
    }
    this.mountedViewsByTag.set(view.tag, view);
    if (view.props !== previousView?.props) {
      this.updateListeners.forEach((listener) => listener(view, previousView));
    }
    view.children.forEach((child) => this.mountView(child));
  }
}

/** Defines the renderer's native half: UIManagerBinding.cpp and NativeDOM.cpp. */
export function installFabric(host: NativeHost, viewTree: ViewTree): void {
  const { windowSize } = host.device;

  function getFrame({ props }: View): Frame {
    const fillsParent = Boolean(props.flex ?? props.flexGrow);
    const defaultHeight = fillsParent ? windowSize.height : DEFAULT_VIEW_HEIGHT;
    const width = typeof props.width === 'number' ? props.width : windowSize.width;
    return [0, 0, width, typeof props.height === 'number' ? props.height : defaultHeight];
  }

  const measureFunctions = {
    getBoundingClientRect: getFrame,
    measure: (view: View, callback: MeasureCallback) => callback(...getFrame(view), 0, 0),
    measureInWindow: (view: View, callback: MeasureCallback) => callback(...getFrame(view)),
    measureLayout: (view: View, _ancestor: View, _onFail: unknown, onSuccess: MeasureCallback) =>
      onSuccess(...getFrame(view)),
  };

  host.defineGlobals({
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: host.createObject('UIManager', {
      ...measureFunctions,
      createNode: (tag: number, name: string, _rootTag: number, props: object | null, instanceHandle: unknown) => ({
        tag,
        name,
        props: { ...props },
        children: [],
        instanceHandle,
      }),
      cloneNodeWithNewChildren: (view: View) => ({ ...view, children: [] }),
      cloneNodeWithNewProps: (view: View, changes: object) => cloneView(view, changes, [...view.children]),
      cloneNodeWithNewChildrenAndProps: (view: View, changes: object) => cloneView(view, changes, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (childSet: View[], child: View) => childSet.push(child),
      completeRoot: (_rootTag: number, childSet: View[]) => viewTree.commitViews(childSet),
      registerEventHandler: (eventHandler: EventHandler) => (viewTree.eventHandler = eventHandler),
      unstable_DefaultEventPriority: EVENT_PRIORITIES.default,
      unstable_DiscreteEventPriority: EVENT_PRIORITIES.discrete,
      unstable_ContinuousEventPriority: EVENT_PRIORITIES.continuous,
      unstable_IdleEventPriority: EVENT_PRIORITIES.idle,
      unstable_getCurrentEventPriority: () => viewTree.eventPriority,
      ...createNoOps('dispatchCommand', 'sendAccessibilityEvent', 'setIsJSResponder', 'suspendOnActiveViewTransition'),
    }),
  });
  host.defineTurboModule('NativeDOMCxx', {
    ...measureFunctions,
    linkRootNode: (_rootTag: number, instanceHandle: unknown) => Object.assign(viewTree.root, { instanceHandle }),
    getParentNode: ({ tag }: View) =>
      listViews(viewTree.root).find(({ children }) => children.some((child) => child.tag === tag))?.instanceHandle,
  });

  viewTree.updateListeners.push((view, previousView) => {
    if (view.props.onLayout && !previousView?.props.onLayout) {
      const [x, y, width, height] = getFrame(view);
      viewTree.sendEvent(view, 'Layout', { layout: { x, y, width, height } });
    }
  });
}

/** React passes null in `propChanges` for a prop that it removes. */
function cloneView(view: View, propChanges: object, children: View[]): View {
  const propEntries = Object.entries({ ...view.props, ...propChanges }).filter(([, value]) => value !== null);
  return { ...view, props: Object.fromEntries(propEntries), children };
}
