import type { ComponentChildren, VNode } from 'preact';
import type { WorkspaceRow } from '../../../db/schema/accounts';
import { careersPath } from '../../postings/advert';
import { STYLESHEET } from './stylesheet';

interface PageProps {
  title: string;
  workspace?: WorkspaceRow;
  head?: ComponentChildren;
  children: ComponentChildren;
}

export function Page({ title, workspace, head, children }: PageProps): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{workspace ? `${title} · ${workspace.name}` : title}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
        {head}
      </head>
      <body>
        {workspace && (
          <header>
            <a href={careersPath(workspace)}>
              <span class="mark" aria-hidden="true">
                {Array.from(workspace.name)[0]?.toUpperCase()}
              </span>
              <span>
                {workspace.name} <span class="soft">Careers</span>
              </span>
            </a>
          </header>
        )}
        <main>{children}</main>
      </body>
    </html>
  );
}

export function NoticePage(props: { title: string; text: string; workspace?: WorkspaceRow }): VNode {
  const { title, text, workspace } = props;
  return (
    <Page title={title} workspace={workspace} head={<meta name="robots" content="noindex" />}>
      <h1>{title}</h1>
      <p class="soft">{text}</p>
      {workspace && (
        <a class="button" href={careersPath(workspace)}>
          See open jobs
        </a>
      )}
    </Page>
  );
}
