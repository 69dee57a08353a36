import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { type PageLink, PageLinks } from '@/components/ui/PageLinks';
import { libraryStrings } from '@/constants/strings/library';
import { usePackQuery } from '@/hooks/usePackQuery';
import { parseShelfId, type ShelfId, type ShelfItem } from '@/lib/library/libraryPack';
import { readLibraryArticle } from '@/repository/library';

export function LibraryArticleScreen({
  route,
}: StaticScreenProps<{ shelfId: string; articleId: string }>): ReactElement {
  const shelfId = parseShelfId(route.params.shelfId);
  return shelfId ? (
    <ArticleReader shelfId={shelfId} articleId={route.params.articleId} />
  ) : (
    <NotFoundScreen />
  );
}

function ArticleReader({ shelfId, articleId }: { shelfId: ShelfId; articleId: string }): ReactElement {
  const navigation = useNavigation();
  const articleQuery = usePackQuery(['libraryArticle', shelfId, articleId], (packReader) =>
    readLibraryArticle(packReader, shelfId, articleId),
  );
  const { data: article, error, refetch } = articleQuery;

  function createLink({ id, title }: ShelfItem): PageLink {
    return { title, onPress: () => navigation.dispatch(CommonActions.setParams({ articleId: id })) };
  }

  return (
    <DocumentReader
      documentId={`library/${shelfId}/${articleId}`}
      title={article?.title ?? libraryStrings.shelves[shelfId]}
      blocks={{ data: article && article.blocks, error, refetch }}
      listFooter={
        <PageLinks
          previous={article?.previous && createLink(article.previous)}
          next={article?.next && createLink(article.next)}
        />
      }
    />
  );
}
