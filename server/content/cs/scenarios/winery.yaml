note: >-
  Most Czech wine comes from South Moravia, where small cellars like you to phone ahead. Greet the winemaker with “Dobrý den”, take a jumper
  and expect to go from dry whites to sweet. “Pozdní sběr”, late harvest, describes ripeness and is often dry; drivers may not drink at all.
sections:
  Arriving:
    taste-wine-here:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Dá se u vás ochutnat víno?
      english: Can we taste wine here?
      responses:
        - target: Jistě, pojďte dál.
          meaning: Of course, come in.
        - target: Jen po domluvě.
          meaning: Only by arrangement.
    how-many-samples-tasting:
      isKeyPhrase: true
      answerInput: number
      target: Kolik vzorků je v degustaci?
      english: How many samples are in the tasting?
      responses:
        - target: Osm, s chlebem a sýrem.
          meaning: Eight, with bread and cheese.
        - target: Šest nebo deset, jak chcete.
          meaning: Six or ten, as you like.
    show-cellar:
      target: Ukážete nám sklep?
      english: Will you show us the cellar?
      responses:
        - target: Ano, pozor na schody.
          meaning: Yes, mind the steps.
        - target: Teď ne, kvasí tam mošt.
          meaning: Not now. The must is fermenting there.
    which-driving:
      speakerRole: staff
      target: Kdo z vás řídí?
      english: Which of you is driving?
      responses:
        - target: Já, dám si jen mošt.
          meaning: Me. I’ll just have grape juice.
        - target: Nikdo, jsme pěšky.
          meaning: Nobody. We’re on foot.
  Tasting:
    prefer-dry-sweeter:
      speakerRole: staff
      target: Máte radši suché, nebo sladší?
      english: Do you prefer dry or sweeter?
      responses:
        - target: Spíš suché.
          meaning: Dry, on the whole.
        - target: Zkusím obojí.
          meaning: I’ll try both.
    may-taste-palava:
      target: Můžu ochutnat pálavu?
      english: May I taste the Pálava?
      responses:
        - target: Ano, tahle je polosladká.
          meaning: Yes, this one is medium sweet.
        - target: Tu si necháme na konec.
          meaning: We’ll save that for last.
    part-fermented-young-wine:
      target: Už máte burčák?
      english: Is the part-fermented young wine ready?
      responses:
        - target: Ano, dnes je nejlepší.
          meaning: Yes, it’s at its best today.
        - target: Až v září.
          meaning: Not until September.
    where-pour-away-rest:
      target: Kam můžu vylít zbytek?
      english: Where can I pour away the rest?
      responses:
        - target: Do téhle nádoby.
          meaning: Into this pot.
        - target: Dejte mi to, vypláchnu sklenku.
          meaning: Give it here and I’ll rinse the glass.
    how:
      speakerRole: staff
      target: Jak vám chutná?
      english: How do you like it?
      responses:
        - target: Moc, krásně voní.
          meaning: Very much. It smells lovely.
        - target: Na mě je moc kyselé.
          meaning: It’s too sharp for me.
    only-drop:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Mně jen malinko, prosím.
      english: Only a drop for me, please.
      responses:
        - target: Řekněte dost.
          meaning: Say when.
        - target: Tak jen na ochutnání.
          meaning: Just a taste, then.
  Wines:
    what-grape-variety:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Co je to za odrůdu?
      english: What grape variety is this?
      responses:
        - target: Ryzlink vlašský.
          meaning: Welschriesling.
        - target: Rulandské šedé.
          meaning: Pinot Gris.
    what-reds-make:
      target: Jaké děláte červené?
      english: What reds do you make?
      responses:
        - target: Frankovku a svatovavřinecké.
          meaning: Blaufränkisch and St Laurent.
        - target: Děláme jen bílá a růžová.
          meaning: We only make whites and rosés.
    which-vintage:
      answerInput: number
      target: Který je to ročník?
      english: Which vintage is it?
      responses:
        - target: Loňský.
          meaning: Last year’s.
        - target: Je tři roky staré.
          meaning: It’s three years old.
    late-harvest-sweet:
      target: Je ten pozdní sběr sladký?
      english: Is that late harvest sweet?
      responses:
        - target: Ne, je úplně suchý.
          meaning: No, it’s completely dry.
        - target: Trochu cukru tam zůstalo.
          meaning: There’s a little sugar left in it.
    was-aged-barrel:
      target: Zrálo to v sudu?
      english: Was it aged in a barrel?
      responses:
        - target: Rok v dubu.
          meaning: A year in oak.
        - target: Ne, v nerezu.
          meaning: No, in stainless steel.
    where-vineyards:
      target: Kde máte vinice?
      english: Where are your vineyards?
      responses:
        - target: Na svahu nad vesnicí.
          meaning: On the slope above the village.
        - target: Část hroznů kupujeme.
          meaning: We buy in some of the grapes.
    make-ice-wine-straw:
      target: Děláte ledové nebo slámové víno?
      english: Do you make ice wine or straw wine?
      responses:
        - target: Slámové, v malých lahvích.
          meaning: Straw wine, in small bottles.
        - target: Letos málo mrzlo.
          meaning: There wasn’t enough frost this year.
  Buying:
    take-three-bottles:
      isKeyPhrase: true
      answerInput: price
      target: Od tohohle si vezmu {bottles}.
      english: I’ll take {bottles} of this.
      slots: {bottles: bottles}
      responses:
        - target: Dám vám to do krabice.
          meaning: I’ll box that for you.
        - target: Od šesti lahví je sleva.
          meaning: There’s a discount on six bottles or more.
    sell-wine-from-cask:
      target: Prodáváte i sudové?
      english: Do you sell wine from the cask too?
      responses:
        - target: Ano, na litry.
          meaning: Yes, by the litre.
        - target: Jen lahvové.
          meaning: Only bottled.
    how-long-lay-down:
      answerInput: number
      target: Jak dlouho ho můžu nechat ležet?
      english: How long can I lay it down?
      responses:
        - target: Klidně pět let.
          meaning: Easily five years.
        - target: Vypijte ho do jara.
          meaning: Drink it by spring.
    pack-flight:
      target: Zabalíte mi to do letadla?
      english: Could you pack it for a flight?
      responses:
        - target: Ano, ale musí do kufru.
          meaning: Yes, but it must go in your suitcase.
        - target: Mám jen papírový karton.
          meaning: I only have a cardboard box.
    ship-wine-abroad:
      target: Posíláte víno do zahraničí?
      english: Do you ship wine abroad?
      responses:
        - target: Jen po Evropské unii.
          meaning: Only within the European Union.
        - target: To bohužel neděláme.
          meaning: I’m afraid we don’t.
