from stats.lines import HittingLine, PitchingLine
from stats.rosters import Player, Roster
from stats.storage import replace_rosters
from test.directory.factories import ProgramFactory


def build_hitter(*, jersey="12", position="SS", class_year="Jr", at_bats=100, **counts):
    return Player(jersey, position, class_year, "R", HittingLine(at_bats, **counts), PitchingLine())


def build_pitcher(*, jersey="30", throws="R", class_year="Jr", outs=90, **counts):
    return Player(jersey, "P", class_year, throws, HittingLine(), PitchingLine(outs, **counts))


def create_roster(*players, program=None, season=2025, division="D2", source="Conference office", is_official=True):
    roster = Roster(
        program_id=(program or ProgramFactory(division=division)).id,
        season=season,
        division=division,
        source=source,
        is_official=is_official,
        players=list(players) or [build_hitter()],
    )
    replace_rosters(rosters=[roster])
    return roster
