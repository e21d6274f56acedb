import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

async function readJson(filePath) {
  const text = await readFile(filePath, 'utf8');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON: ${error.message}`, { cause: error });
  }
}

/** Collapses source indentation, because the Firebase console edits a string field as one line. */
async function readHtml(filePath) {
  const html = await readFile(filePath, 'utf8');
  return html.replace(/[ \t\r\n]+/g, ' ').trim();
}

async function readModule(moduleDirectory) {
  const manifest = await readJson(path.join(moduleDirectory, 'module.json'));
  const lessons = await Promise.all(
    manifest.lessons.map(async (lesson) => ({
      ...lesson,
      bodyAr: await readHtml(path.join(moduleDirectory, `${lesson.id}.ar.html`)),
      bodyEn: await readHtml(path.join(moduleDirectory, `${lesson.id}.en.html`)),
    })),
  );
  return { ...manifest, id: path.basename(moduleDirectory), lessons };
}

async function readModules(curriculumDirectory) {
  const entries = await readdir(curriculumDirectory, { withFileTypes: true });
  const modules = await Promise.all(
    entries
      .filter((entry) => entry.isDirectory())
      .map((entry) => readModule(path.join(curriculumDirectory, entry.name))),
  );
  return modules.sort((first, second) => first.order - second.order);
}

/** Returns the spaces, badges, challenges, terms and modules (with lesson bodies) under contentDirectory. */
export async function readContent(contentDirectory) {
  return {
    spaces: await readJson(path.join(contentDirectory, 'spaces.json')),
    badges: await readJson(path.join(contentDirectory, 'badges.json')),
    challenges: await readJson(path.join(contentDirectory, 'challenges.json')),
    moderationTerms: await readJson(path.join(contentDirectory, 'moderationTerms.json')),
    modules: await readModules(path.join(contentDirectory, 'curriculum')),
  };
}
