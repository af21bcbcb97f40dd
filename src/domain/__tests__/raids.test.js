import { countWeekKills, findBestProgress, groupEarlierRaids } from 'domain/raids';

it('takes the highest difficulty with a kill as the best progress', () => {
    const progress = [
        { difficulty: 'NORMAL', killed: 8 },
        { difficulty: 'HEROIC', killed: 1 },
        { difficulty: 'MYTHIC', killed: 0 }
    ];

    expect(findBestProgress({ progress }).difficulty).toBe('HEROIC');
});

it('counts a boss killed on two difficulties this week once', () => {
    const bosses = [{ kills: [{ lastKillAt: 1000 }, { lastKillAt: 2000 }] }, { kills: [{ lastKillAt: 999 }] }];

    expect(countWeekKills([{ bosses }], 1000)).toBe(1);
});

it("groups earlier raids by expansion without this season's", () => {
    const raids = [
        { raidId: 4, expansionName: 'New', isCurrentSeason: true },
        { raidId: 3, expansionName: 'New' },
        { raidId: 2, expansionName: 'Old' },
        { raidId: 1, expansionName: 'Old' }
    ];

    expect(groupEarlierRaids(raids)).toEqual([
        { expansionName: 'New', raids: [raids[1]] },
        { expansionName: 'Old', raids: [raids[2], raids[3]] }
    ]);
});
