export async function buildViewer(_outputDirectory: string): Promise<void> {}
