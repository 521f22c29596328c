import type { Entry } from './resources.ts';

/** `Patient/7`, `https://clinic/Patient/7/_history/2` and `urn:uuid:7` all give `7`. */
const idIn = (reference: string): string | undefined =>
  reference.split('/_history/')[0]?.split(/[/:]/).at(-1);

/** Subjects are compared only with those named the same way: by reference, else by identifier, else by name. */
export function holdsSeveralPeople(entries: Entry[]): boolean {
  const patients = entries.filter(({ resource }) => resource.resourceType === 'Patient');
  const idAt = new Map(patients.map(({ fullUrl, resource }) => [fullUrl, resource.id]));
  const ids = new Set<unknown>(
    patients.map(({ resource, fullUrl }) => resource.id ?? (fullUrl ? idIn(fullUrl) : resource)),
  );
  const [identifiers, names] = [new Set<string>(), new Set<string>()];
  for (const { resource } of entries) {
    if (resource.resourceType !== 'Observation' && resource.resourceType !== 'DiagnosticReport') continue;
    const { reference, identifier, display } = resource.subject ?? {};
    // An id after `#` means something only inside its own resource.
    if (reference && !reference.startsWith('#')) ids.add(idAt.get(reference) ?? idIn(reference));
    else if (identifier?.value) identifiers.add(identifier.value);
    else if (display) names.add(display);
  }
  return [ids, identifiers, names].some(({ size }) => size > 1);
}
