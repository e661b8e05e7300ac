import type { AlertType, DeclaredFix, SuggestedFix } from '@pomona/protocol';

/** The first fix that the Mac's own file offers for this type of alert. */
export function declaredFix(fixes: DeclaredFix[], type: AlertType): SuggestedFix | null {
  const name = fixes.find((fix) => fix.for === type)?.name;
  return name
    ? { kind: 'apply_fix', projectId: null, args: { fix: name }, label: `Run ${name}` }
    : null;
}
