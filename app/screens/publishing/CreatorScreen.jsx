import { Avatar, Body, Column, EmptyState, FetchState, Grow, Heading, RecipeList, Row, Screen } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useFetched from '../../hooks/useFetched';
import useListing from '../../hooks/useListing';
import { creatorQuery } from '../../stores/curation';
import { space } from '../../theme';

export default function CreatorScreen({ route }) {
  const { id } = route.params;
  const fetched = useFetched(creatorQuery(id));
  const listing = useListing({ creator: id });
  const coverOf = useCoverOf();
  const creator = fetched.data;
  if (!creator) {
    return (
      <Screen title="Creator">
        <FetchState label="Loading the creator" fetched={fetched} />
      </Screen>
    );
  }

  const header = (
    <Column padding={6} paddingBottom={space.md}>
      <Row gap={space.lg}>
        <Avatar name={creator.displayName} photo={{ remoteUrl: creator.avatarUrl }} />
        <Grow>
          <Heading>{creator.displayName}</Heading>
        </Grow>
      </Row>
      {creator.bio ? <Body tone="quiet">{creator.bio}</Body> : null}
      <FetchState label="Loading recipes" fetched={{ ...listing, data: listing.recipes ?? undefined }} />
    </Column>
  );
  return (
    <Screen title="Creator" scroll={false}>
      <RecipeList
        recipes={listing.recipes ?? []}
        coverOf={coverOf}
        onEndReached={listing.loadMore}
        ListHeaderComponent={header}
        ListEmptyComponent={listing.recipes && <EmptyState icon="film-outline" title="No published recipes yet" />}
      />
    </Screen>
  );
}
