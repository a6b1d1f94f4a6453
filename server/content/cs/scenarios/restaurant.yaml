note: Greet the staff with “Dobrý den” and avoid tables marked “Réservé”. Weekday lunch menus are cheap and sell out, and side dishes are often ordered separately. Ask for the bill, then say the total you want to pay, adding up to ten per cent.
sections:
  Arriving:
    reservation:
      speakerRole: staff
      target: Máte rezervaci?
      english: Do you have a reservation?
      responses:
        - target: Ano, na sedmou.
          meaning: Yes, for seven o’clock.
        - target: Nemáme. Vadí to?
          meaning: We don’t. Is that a problem?
    table-two:
      target: Stůl pro dva, prosím.
      english: A table for two, please.
      responses:
        - target: Pojďte za mnou.
          meaning: Follow me.
        - target: Máme bohužel plno.
          meaning: I’m afraid we’re full.
    book-table-tomorrow-evening:
      target: Chtěl bych si zamluvit stůl na zítra večer.
      feminineForm: Chtěla bych si zamluvit stůl na zítra večer.
      english: I’d like to book a table for tomorrow evening.
      responses:
        - target: Pro kolik osob?
          meaning: For how many people?
        - target: Volno je až od osmi.
          meaning: There’s nothing free until eight.
    kitchen-still-open:
      target: Vaříte ještě?
      english: Is the kitchen still open?
      responses:
        - target: Ano, do deseti.
          meaning: Yes, until ten.
        - target: Už máme jen studená jídla.
          meaning: We only have cold dishes now.
    how-long-wait-table:
      target: Jak dlouho se čeká na stůl?
      english: How long is the wait for a table?
      responses:
        - target: Asi čtvrt hodiny.
          meaning: About a quarter of an hour.
        - target: Dnes se už nic neuvolní.
          meaning: Nothing will come free today.
    high-chair:
      target: Máte dětskou židličku?
      english: Do you have a high chair?
      responses:
        - target: Hned ji přinesu.
          meaning: I’ll bring it right away.
        - target: Obě jsou obsazené.
          meaning: Both are taken.
    come-dog:
      target: Můžeme dovnitř se psem?
      english: Can we come in with a dog?
      responses:
        - target: Jistě, přinesu mu vodu.
          meaning: Certainly, I’ll bring it some water.
        - target: Jen na zahrádku.
          meaning: Only on the terrace.
  Ordering:
    what-drink:
      speakerRole: staff
      target: Co to bude k pití?
      english: What will it be to drink?
      responses:
        - target: Jedno malé pivo.
          meaning: One small beer.
        - target: Neperlivou vodu, prosím.
          meaning: Still water, please.
    chosen:
      speakerRole: staff
      target: Máte vybráno?
      english: Have you chosen?
      responses:
        - target: Ano, dám si tohle.
          meaning: Yes, I’ll have this.
        - target: Ještě ne, děkuji.
          meaning: Not yet, thank you.
    menu-english:
      target: Máte jídelní lístek v angličtině?
      english: Is there a menu in English?
      responses:
        - target: Ano, tady je.
          meaning: Yes, here it is.
        - target: Ne, ale přeložím vám to.
          meaning: No, but I’ll translate for you.
    lunch-menu-still:
      target: Platí ještě polední menu?
      english: Is the lunch menu still on?
      responses:
        - target: Ano, do dvou.
          meaning: Yes, until two.
        - target: Už je vyprodané.
          meaning: It has sold out.
    what-today-soup:
      target: Jaká je dnes polévka?
      english: What’s today’s soup?
      responses:
        - target: Bramboračka s houbami.
          meaning: Potato soup with mushrooms.
        - target: Vývar s nudlemi.
          meaning: Broth with noodles.
    which-czech-dish-recommend:
      target: Co doporučujete z české kuchyně?
      english: Which Czech dish do you recommend?
      responses:
        - target: Svíčkovou, ta je výborná.
          meaning: The beef in cream sauce. It’s excellent.
        - target: Jestli máte hlad, tak kachnu.
          meaning: If you’re hungry, the duck.
    beef-cream-sauce:
      target: Dám si svíčkovou.
      english: I’ll have the beef in cream sauce.
      responses:
        - target: Čtyři knedlíky stačí?
          meaning: Are four dumplings enough?
        - target: Ta už došla, máme guláš.
          meaning: That’s finished. We have goulash.
    one-roast-pork-dumplings:
      target: Jednou vepřo knedlo zelo.
      english: One roast pork with dumplings and cabbage.
      responses:
        - target: Bílé zelí, nebo červené?
          meaning: White cabbage or red?
        - target: Knedlík houskový, nebo bramborový?
          meaning: Bread dumplings or potato ones?
    schnitzel-potato-salad:
      target: Prosím řízek s bramborovým salátem.
      english: Schnitzel with potato salad, please.
      responses:
        - target: Kuřecí, nebo vepřový?
          meaning: Chicken or pork?
        - target: Salát není, může být kaše?
          meaning: There’s no salad. Will mash do?
    fried-cheese:
      target: Pro mě smažený sýr.
      english: Fried cheese for me.
      responses:
        - target: S hranolky a tatarkou?
          meaning: With chips and tartare sauce?
        - target: Eidam, nebo hermelín?
          meaning: Edam or Camembert-style?
    which-side-dish:
      speakerRole: staff
      target: Jakou přílohu?
      english: Which side dish?
      responses:
        - target: Vařené brambory.
          meaning: Boiled potatoes.
        - target: Jen zeleninový salát.
          meaning: Just a vegetable salad.
    side-dish-included:
      target: Je příloha v ceně?
      english: Is the side dish included?
      responses:
        - target: U hotových jídel ano.
          meaning: With the dishes of the day, yes.
        - target: Ne, platí se zvlášť.
          meaning: No, it’s charged separately.
    half-portions:
      target: Děláte poloviční porce?
      english: Do you do half portions?
      responses:
        - target: Ano, jsou o třetinu levnější.
          meaning: Yes, they’re a third cheaper.
        - target: Jen pro děti.
          meaning: Only for children.
    spicy:
      target: Je to pálivé?
      english: Is it spicy?
      responses:
        - target: Jen trochu.
          meaning: Only a little.
        - target: Dost, jsou v tom feferonky.
          meaning: Quite. It has chillies in it.
    what-quickest:
      target: Co bude nejrychleji?
      english: What will be quickest?
      responses:
        - target: Guláš, ten je hned.
          meaning: The goulash, that’s ready now.
        - target: Všechno trvá tak půl hodiny.
          meaning: Everything takes about half an hour.
    tap-water:
      target: Můžeme dostat vodu z kohoutku?
      english: Could we have tap water?
      responses:
        - target: Ano, džbán je za třicet.
          meaning: Yes, a jug is thirty crowns.
        - target: Máme jen balenou.
          meaning: We only have bottled.
    sauce-side:
      target: Omáčku prosím zvlášť.
      english: Sauce on the side, please.
      responses:
        - target: Dám ji do misky.
          meaning: I’ll put it in a bowl.
        - target: To nejde, maso je v ní.
          meaning: We can’t. The meat is in it.
  During the meal:
    did-enjoy:
      speakerRole: staff
      target: Chutnalo vám?
      english: Did you enjoy it?
      responses:
        - target: Bylo to výborné.
          meaning: It was excellent.
        - target: Ano, ale bylo toho moc.
          meaning: Yes, but there was too much.
    two-extra-dumplings:
      target: Můžu poprosit o dva knedlíky navíc?
      english: Could I have two extra dumplings?
      responses:
        - target: Jistě, i trochu omáčky?
          meaning: Certainly. A little sauce too?
        - target: Už máme jen chleba.
          meaning: We only have bread left.
    one-set-cutlery-short:
      target: Chybí nám jeden příbor.
      english: We’re one set of cutlery short.
      responses:
        - target: Pardon, hned ho donesu.
          meaning: Sorry, I’ll fetch it now.
        - target: Příbory jsou v košíku.
          meaning: The cutlery is in the basket.
    bring-extra-plate:
      target: Přinesete nám talíř navíc?
      english: Could you bring us an extra plate?
      responses:
        - target: Jistě, i příbor?
          meaning: Certainly. Cutlery too?
        - target: Malý, nebo velký?
          meaning: Small or large?
    what-dessert:
      target: Co máte jako dezert?
      english: What is there for dessert?
      responses:
        - target: Lívance s borůvkami.
          meaning: Thick little pancakes with bilberries.
        - target: Už jen zmrzlinu.
          meaning: Only ice cream now.
    little-more-bread:
      target: Ještě trochu chleba, prosím.
      english: A little more bread, please.
      responses:
        - target: Hned ho přinesu.
          meaning: I’ll bring it right away.
        - target: Už máme jen housky.
          meaning: We only have rolls left.
    pack-rest-take-away:
      target: Zabalíte mi zbytek s sebou?
      english: Could you pack the rest to take away?
      responses:
        - target: Ano, krabička je za deset korun.
          meaning: Yes, the box is ten crowns.
        - target: I tu omáčku?
          meaning: The sauce as well?
  Paying:
    pay:
      target: Zaplatíme, prosím.
      english: We’d like to pay, please.
      responses:
        - target: Hned jsem u vás.
          meaning: I’ll be right with you.
        - target: Kartou, nebo hotově?
          meaning: Card or cash?
    together-separately:
      speakerRole: staff
      target: Dohromady, nebo zvlášť?
      english: Together or separately?
      responses:
        - target: Všechno dohromady.
          meaning: All together.
        - target: Každý zvlášť.
          meaning: Each separately.
    service-included:
      target: Je v ceně obsluha?
      english: Is service included?
      responses:
        - target: Spropitné je na vás.
          meaning: The tip is up to you.
        - target: Ano, je to na účtu.
          meaning: Yes, it’s on the bill.
    tip-by-card:
      target: Můžu dát spropitné kartou?
      english: Can I tip by card?
      responses:
        - target: Ano, kolik mám zadat?
          meaning: Yes, what total shall I enter?
        - target: Radši v hotovosti.
          meaning: Preferably in cash.
    fine-keep-change:
      target: To je v pořádku, drobné si nechte.
      english: That’s fine, keep the change.
      responses:
        - target: Děkuji, přijďte zas.
          meaning: Thank you, come again.
        - target: Díky, hezký večer.
          meaning: Thanks, have a nice evening.
  Problems:
    didn-order:
      target: Tohle jsme si neobjednali.
      english: We didn’t order this.
      responses:
        - target: Pardon, to patří vedle.
          meaning: Sorry, that’s for the next table.
        - target: A co to mělo být?
          meaning: And what should it have been?
    meat-isn-cooked-through:
      target: To maso není propečené.
      english: The meat isn’t cooked through.
      responses:
        - target: Vrátím to do kuchyně.
          meaning: I’ll take it back to the kitchen.
        - target: Chcete radši něco jiného?
          meaning: Would you prefer something else?
    been-waiting-long-time:
      target: Na jídlo čekáme už dlouho.
      english: We’ve been waiting a long time for the food.
      responses:
        - target: Zeptám se kuchaře.
          meaning: I’ll ask the chef.
        - target: Omlouvám se, ještě pět minut.
          meaning: I’m sorry, five more minutes.
    what-item-bill:
      target: Co je tahle položka na účtu?
      english: What is this item on the bill?
      responses:
        - target: To je pečivo.
          meaning: That’s the bread.
        - target: To je chyba, opravím to.
          meaning: That’s a mistake. I’ll correct it.
    charge-bread-table:
      target: Platí se to pečivo na stole?
      english: Is there a charge for the bread on the table?
      responses:
        - target: Jen to, co sníte.
          meaning: Only for what you eat.
        - target: Ne, to je zdarma.
          meaning: No, that’s free.
