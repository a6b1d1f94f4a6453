name: Mikulov
countryCode: CZ
position: [48.8056, 16.6378]
radiusKm: 16
venues:
  castle:
    name: Zámek Mikulov
    englishName: Mikulov Castle
    kind: Castle
    scenario: museum
    position: [48.8066, 16.6362]
    matchRadiusM: 110
    note: >-
      The Dietrichstein seat on its rock houses the regional museum. Say “obří sud” for the giant barrel or “knihovna” for the library, as
      they are on different tours. Walk the terraced gardens while you wait, and keep a layer for the cellar.
    phrases:
      which-tour-has-giant:
        target: Na kterém okruhu je obří sud?
        english: Which tour has the giant barrel?
        responses:
          - target: Na tom, který vede do sklepa.
            meaning: The one that goes to the cellar.
          - target: Na vinařském, začíná v celou.
            meaning: The wine tour, starting on the hour.
      how-much-wine-did:
        isSmallTalk: true
        target: Kolik vína se do něj vešlo?
        english: How much wine did it hold?
        responses:
          - target: Přes sto tisíc litrů.
            meaning: Over a hundred thousand litres.
          - target: Asi tisíc hektolitrů.
            meaning: About a thousand hectolitres.
      did-library-survive-castle:
        isSmallTalk: true
        target: Přežila knihovna požár zámku?
        english: Did the library survive the castle fire?
        responses:
          - target: Ano, jako jedna z mála částí.
            meaning: Yes, one of the few parts that did.
          - target: Ano, a můžete ji vidět.
            meaning: Yes, and you can see it.
      plain-below-already-austria:
        isSmallTalk: true
        target: Je ta rovina pod námi už Rakousko?
        english: Is the plain below us already Austria?
        responses:
          - target: Ano, hranice je za městem.
            meaning: Yes, the border is just outside town.
          - target: Od těch polí dál.
            meaning: From those fields onwards.
  holy-hill:
    name: Svatý kopeček
    englishName: Holy Hill
    kind: Pilgrimage Hill
    scenario: outdoor_sight
    position: [48.8068, 16.6475]
    matchRadiusM: 300
    note: >-
      A Way of the Cross climbs this white limestone hill above the town. It is a nature reserve with no shade, so carry water and keep to
      the path.
    phrases:
      where-way-cross-begin:
        target: Kde začíná křížová cesta?
        english: Where does the Way of the Cross begin?
        responses:
          - target: Na konci ulice, po modré značce.
            meaning: At the end of the street, on the blue trail.
          - target: U první kapličky.
            meaning: At the first little chapel.
      st-sebastian-chapel-open:
        target: Je kaple svatého Šebestiána otevřená?
        english: Is St Sebastian’s Chapel open?
        responses:
          - target: Jen občas o víkendu.
            meaning: Only on some weekends.
          - target: Dnes ne, ale výhled stojí za to.
            meaning: Not today, but the view is worth it.
      limestone-slippery-after-rain:
        target: Klouže ten vápenec po dešti?
        english: Is the limestone slippery after rain?
        responses:
          - target: Hodně, jděte opatrně.
            meaning: Very. Go carefully.
          - target: V sandálech tam nechoďte.
            meaning: Don’t go up in sandals.
      walk-down-flooded-quarry:
        target: Dá se sejít k zatopenému lomu?
        english: Can I walk down to the flooded quarry?
        responses:
          - target: Ano, na druhé straně kopce.
            meaning: Yes, on the far side of the hill.
          - target: Ano, ale vstup je omezený.
            meaning: Yes, but entry is limited.
  dietrichstein-tomb:
    name: Dietrichsteinská hrobka
    englishName: Dietrichstein Tomb
    kind: Tomb
    scenario: museum
    position: [48.8061, 16.6392]
    matchRadiusM: 40
    note: >-
      A burnt-out Loreto church on the square became the ruling family’s mausoleum. The coffins are still here, so keep your voice down.
    phrases:
      go-onto-terrace-above:
        target: Smí se na terasu nad průčelím?
        english: Can we go onto the terrace above the façade?
        responses:
          - target: Ano, s průvodcem.
            meaning: Yes, with the guide.
          - target: Jen když neprší.
            meaning: Only when it isn’t raining.
      how-many-coffins-here:
        isSmallTalk: true
        target: Kolik rakví tu je?
        english: How many coffins are here?
        responses:
          - target: Přes čtyřicet.
            meaning: Over forty.
          - target: Několik desítek, v bočních chodbách.
            meaning: Several dozen, in the side passages.
      why-has-nave-no:
        isSmallTalk: true
        target: Proč nemá hlavní loď střechu?
        english: Why has the nave no roof?
        responses:
          - target: Kostel kdysi vyhořel.
            meaning: The church once burnt down.
          - target: Po požáru z ní udělali nádvoří.
            meaning: After the fire it was made a courtyard.
      cardinal-dietrichstein-buried-here:
        isSmallTalk: true
        target: Leží tu i kardinál Dietrichstein?
        english: Is Cardinal Dietrichstein buried here too?
        responses:
          - target: Ne, ten je v Olomouci.
            meaning: No, he’s in Olomouc.
          - target: Ne, jen jeho příbuzní.
            meaning: No, only his relatives.
  synagogue:
    name: Horní synagoga
    englishName: Upper Synagogue
    kind: Synagogue
    scenario: place_of_worship
    position: [48.8073, 16.6345]
    matchRadiusM: 45
    note: >-
      Mikulov was for centuries the seat of Moravia’s chief rabbis, and its surviving synagogue is now a museum. Ask here for the way to the
      “židovský hřbitov”, the Jewish cemetery, a short walk uphill. Men customarily cover their heads among the graves.
    phrases:
      which-way-rabbis-hill:
        target: Kudy na Rabínský vršek?
        english: Which way to the Rabbis’ Hill?
        responses:
          - target: Je na židovském hřbitově.
            meaning: It’s in the Jewish cemetery.
          - target: Ulicí nahoru, deset minut.
            meaning: Up the street, ten minutes.
      old-ritual-bath-seen:
        target: Dá se vidět stará mikve?
        english: Can the old ritual bath be seen?
        responses:
          - target: Jen s průvodcem.
            meaning: Only with a guide.
          - target: Domluvte to v infocentru.
            meaning: Arrange it at the tourist office.
      did-rabbi-loew-serve:
        isSmallTalk: true
        target: Působil rabi Löw i v Mikulově?
        english: Did Rabbi Loew serve in Mikulov too?
        responses:
          - target: Ano, než odešel do Prahy.
            meaning: Yes, before he left for Prague.
          - target: Ano, asi dvacet let.
            meaning: Yes, for about twenty years.
      why-four-columns-middle:
        isSmallTalk: true
        target: Proč jsou uprostřed čtyři sloupy?
        english: Why are there four columns in the middle?
        responses:
          - target: Mezi nimi se četla Tóra.
            meaning: The Torah was read between them.
          - target: Je to synagoga polského typu.
            meaning: It’s a Polish-type synagogue.
  kozi-hradek:
    name: Kozí hrádek
    englishName: Goat Tower
    kind: Tower
    scenario: outdoor_sight
    position: [48.81, 16.6378]
    matchRadiusM: 80
    note: >-
      A ruined artillery tower crowns a rocky hill just north of the old town. The rocks are unfenced, so hold on to children.
    phrases:
      flag-mean-tower-open:
        target: Znamená vlajka, že je věž otevřená?
        english: Does the flag mean the tower is open?
        responses:
          - target: Ano, když vlaje, jsme tu.
            meaning: Yes, when it flies we’re here.
          - target: Ano, večer ji stahujeme.
            meaning: Yes, we take it down in the evening.
      where-best-photograph-castle:
        target: Odkud nejlíp vyfotím zámek při západu slunce?
        english: Where’s best to photograph the castle at sunset?
        responses:
          - target: Z té skalky pod věží.
            meaning: From the rock below the tower.
          - target: Z ochozu, ale pozor na kraj.
            meaning: From the gallery, but mind the edge.
      which-way-turold-cave:
        target: Kudy se jde k jeskyni Na Turoldu?
        english: Which way is the Turold cave?
        responses:
          - target: Na sever, čtvrt hodiny.
            meaning: North, a quarter of an hour.
          - target: Po značce, ale v zimě má zavřeno.
            meaning: Along the trail, but it’s closed in winter.
      did-tower-guard-road:
        isSmallTalk: true
        target: Hlídala věž cestu do Vídně?
        english: Did the tower guard the road to Vienna?
        responses:
          - target: Ano, i tu do Brna.
            meaning: Yes, and the one to Brno.
          - target: Ano, střílelo se odsud z děl.
            meaning: Yes, cannon were fired from here.
  lednice:
    name: Zámek Lednice
    englishName: Lednice Chateau
    kind: Palace
    scenario: museum
    position: [48.8016, 16.8055]
    matchRadiusM: 200
    note: >-
      The Liechtensteins’ neo-Gothic summer palace stands in a vast park. The rooms, the “skleník” or palm house, and the boats each need
      their own ticket. Fix your tour time first, as the walk to the minaret and back is longer than it looks.
    phrases:
      which-route-has-carved:
        target: Na které trase je vyřezávané točité schodiště?
        english: Which route has the carved spiral staircase?
        responses:
          - target: V reprezentačních sálech.
            meaning: The state halls.
          - target: Na základní, je v knihovně.
            meaning: The basic one. It’s in the library.
      visit-just-palm-house:
        target: Můžu jen do palmového skleníku?
        english: Can I visit just the palm house?
        responses:
          - target: Ano, bez průvodce.
            meaning: Yes, without a guide.
          - target: Ano, má svou pokladnu.
            meaning: Yes, it has its own ticket desk.
      where-boat-minaret-leave:
        target: Odkud pluje loď k minaretu?
        english: Where does the boat to the minaret leave from?
        responses:
          - target: Od maurské vodárny.
            meaning: From the Moorish waterworks.
          - target: Z parku, ale jen v sezoně.
            meaning: From the park, but only in season.
      how-far-john-castle:
        target: Jak daleko je Janův hrad?
        english: How far is John’s Castle?
        responses:
          - target: Asi čtyři kilometry.
            meaning: About four kilometres.
          - target: Můžete jet lodí nebo kočárem.
            meaning: You can go by boat or carriage.
  minaret:
    name: Minaret
    englishName: Lednice Minaret
    kind: Tower
    scenario: attraction
    position: [48.8143, 16.8128]
    matchRadiusM: 80
    note: >-
      This sixty-metre folly across Lednice’s park was never a mosque, so there is no dress code. Numbers are limited: wait at the foot
      until you are let up, and give way on the narrow stairs. Ask about the boat, the “loď”, for the way back.
    phrases:
      how-many-steps-highest:
        answerInput: number
        target: Kolik schodů vede na nejvyšší ochoz?
        english: How many steps to the highest gallery?
        responses:
          - target: Tři sta dva.
            meaning: Three hundred and two.
          - target: Asi tři sta, a jsou úzké.
            meaning: About three hundred, and they’re narrow.
      oriental-rooms-open:
        target: Jsou přístupné orientální sály?
        english: Are the oriental rooms open?
        responses:
          - target: Ano, v prvním patře.
            meaning: Yes, on the first floor.
          - target: Jen s výkladem.
            meaning: Only with a guided talk.
      shorter-palace-round-lake:
        target: Po které straně rybníka je to k zámku blíž?
        english: Which side of the lake is the shorter way to the palace?
        responses:
          - target: Vyjde to nastejno.
            meaning: It comes to the same.
          - target: Jděte přes ostrovy, je to i hezčí.
            meaning: Go across the islands. It’s prettier too.
      was-minaret-ever-used:
        isSmallTalk: true
        target: Sloužil minaret někdy k modlitbě?
        english: Was the minaret ever used for prayer?
        responses:
          - target: Ne, je to jen rozhledna.
            meaning: No, it’s only a lookout.
          - target: Ne, kníže tu měl sbírky.
            meaning: No, the prince kept collections here.
  valtice:
    name: Zámek Valtice
    englishName: Valtice Chateau
    kind: Palace
    scenario: museum
    position: [48.7394, 16.7556]
    matchRadiusM: 110
    note: >-
      The Liechtensteins’ main Baroque residence shows its state rooms with a guide; ask for an English text with your ticket. The wine
      cellars are run separately, so ask for the “Salon vín” if you came to taste, and take the tour first.
    phrases:
      baroque-chapel-route:
        target: Je součástí okruhu i barokní kaple?
        english: Is the Baroque chapel on the route?
        responses:
          - target: Ano, uvidíte ji na konci.
            meaning: Yes, you’ll see it at the end.
          - target: Ano, pokud není obřad.
            meaning: Yes, unless there’s a ceremony.
      performances-rebuilt-theatre:
        target: Hraje se v obnoveném divadle?
        english: Are there performances in the rebuilt theatre?
        responses:
          - target: Ano, hlavně v létě.
            meaning: Yes, mainly in summer.
          - target: Dnes je tam jen prohlídka.
            meaning: There’s only a tour today.
      which-way-reistna-colonnade:
        target: Kudy ke kolonádě na Rajstně?
        english: Which way to the Reistna colonnade?
        responses:
          - target: Do kopce mezi vinicemi.
            meaning: Uphill through the vineyards.
          - target: Po červené, asi půl hodiny.
            meaning: On the red trail, about half an hour.
      did-liechtensteins-live-here:
        isSmallTalk: true
        target: Bydleli tu Lichtenštejnové celý rok?
        english: Did the Liechtensteins live here all year?
        responses:
          - target: Bylo to jejich hlavní sídlo.
            meaning: It was their main seat.
          - target: V létě jezdili do Lednice.
            meaning: In summer they went to Lednice.
  wine-salon:
    name: Salon vín České republiky
    englishName: Wine Salon of the Czech Republic
    scenario: winery
    position: [48.7398, 16.7562]
    matchRadiusM: 40
    note: >-
      The cellars of Valtice palace hold each year’s hundred best Czech wines. You pay for a tasting programme and pour for yourself, so
      take it slowly and do not drive afterwards.
    phrases:
      may-taste-all-hundred:
        target: Můžu ochutnat všech sto vín?
        english: May I taste all hundred wines?
        responses:
          - target: Ano, ve volné degustaci.
            meaning: Yes, with the open tasting.
          - target: Můžete, ale čas je omezený.
            meaning: You may, but time is limited.
      which-wine-year-champion:
        target: Které víno je letošní šampion?
        english: Which wine is this year’s champion?
        responses:
          - target: Je označené u vchodu.
            meaning: It’s marked by the entrance.
          - target: Dovedu vás k němu.
            meaning: I’ll take you to it.
      pour-myself-salon:
        target: Nalévá si tu každý sám?
        english: Does everyone pour their own here?
        responses:
          - target: Ano, vždy jen vzorek.
            meaning: Yes, just a sample each time.
          - target: Ano, someliér vám poradí.
            meaning: Yes, and the sommelier will advise.
      where-rieslings-from-palava:
        target: Kde najdu ryzlinky z Pálavy?
        english: Where are the Rieslings from the Pálava hills?
        responses:
          - target: Mezi suchými bílými.
            meaning: Among the dry whites.
          - target: Řadíme je podle odrůd.
            meaning: We arrange them by variety.
  sonberk:
    name: Vinařství Sonberk
    englishName: Sonberk Winery
    scenario: winery
    position: [48.931, 16.704]
    matchRadiusM: 300
    note: >-
      This modern winery above Popice faces the Pálava hills across the reservoirs. Walk-in tastings are usual, but cellar tours should be
      booked.
    phrases:
      taste-terrace-facing-palava:
        target: Můžeme ochutnávat na terase s výhledem na Pálavu?
        english: Can we taste on the terrace facing the Pálava hills?
        responses:
          - target: Jistě, vezměte si skleničky.
            meaning: Certainly, take your glasses.
          - target: Dnes je tam svatba.
            meaning: There’s a wedding there today.
      walk-through-vineyard-train:
        target: Dojdu přes vinice na nádraží v Popicích?
        english: Can I walk through the vineyards to Popice station?
        responses:
          - target: Ano, za půl hodiny.
            meaning: Yes, in half an hour.
          - target: Ano, držte se cesty.
            meaning: Yes, keep to the track.
      how-long-dry-grapes:
        isSmallTalk: true
        target: Jak dlouho sušíte hrozny na slámové?
        english: How long do you dry the grapes for straw wine?
        responses:
          - target: Několik měsíců.
            meaning: Several months.
          - target: Až do jara.
            meaning: Right through to spring.
      who-designed-wavy-roof:
        isSmallTalk: true
        target: Kdo navrhl tu zvlněnou střechu?
        english: Who designed the wavy roof?
        responses:
          - target: Architekt Josef Pleskot.
            meaning: The architect Josef Pleskot.
          - target: Pleskot, inspiroval se okolními kopci.
            meaning: Pleskot. He was inspired by the surrounding hills.
  station:
    name: Mikulov na Moravě
    scenario: train_station
    position: [48.8005, 16.625]
    matchRadiusM: 200
    note: >-
      Local trains between Břeclav and Znojmo stop here, a walk below the town. Give the full name, “Mikulov na Moravě”, when buying a
      return, as there is another Mikulov in Bohemia. Mention a bike, a “kolo”, since it needs a ticket and space is tight in summer.
    phrases:
      breclav-train-stop-valtice:
        target: Staví vlak do Břeclavi ve Valticích?
        english: Does the Břeclav train stop at Valtice?
        responses:
          - target: Ano, vystupte na zastávce Valtice město.
            meaning: Yes, get off at Valtice město, the town halt.
          - target: Ano, za čtvrt hodiny.
            meaning: Yes, in a quarter of an hour.
      connection-vienna-breclav:
        target: Navazuje v Břeclavi spoj do Vídně?
        english: Is there a connection for Vienna at Břeclav?
        responses:
          - target: Ano, máte dvacet minut.
            meaning: Yes, you have twenty minutes.
          - target: Budete hodinu čekat.
            meaning: You’ll have an hour’s wait.
      bikes-fit-znojmo-train:
        target: Vejdou se kola do vlaku na Znojmo?
        english: Will bikes fit on the Znojmo train?
        responses:
          - target: Když bude místo.
            meaning: If there’s room.
          - target: O víkendu bývá plno.
            meaning: It’s usually full at weekends.
      extra-trains-wine-harvest:
        target: Jedou o vinobraní vlaky navíc?
        english: Are there extra trains for the wine harvest festival?
        responses:
          - target: Ano, i pozdě večer.
            meaning: Yes, late in the evening too.
          - target: Rozpis bude až v září.
            meaning: The schedule won’t be out until September.
