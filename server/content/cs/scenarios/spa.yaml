note: >-
  Czech spas are medical as much as recreational, and some treatments need a doctor’s approval. Greet the receptionist with “Dobrý den” and
  arrive ten minutes early. Pools require swimwear, while saunas are usually mixed and used in just a sheet.
sections:
  Booking:
    massage-slot-free-today:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: time
      target: Máte dnes volný termín na masáž?
      english: Is there a massage slot free today?
      responses:
        - target: Ve tři odpoledne.
          meaning: At three this afternoon.
        - target: Nejdřív zítra.
          meaning: Tomorrow at the earliest.
    which-treatments-need-no:
      target: Které procedury jsou bez předpisu?
      english: Which treatments need no prescription?
      responses:
        - target: Perličková koupel a masáže.
          meaning: The bubble bath and massages.
        - target: Všechny na téhle straně.
          meaning: All those on this page.
    try-mineral-bath:
      isKeyPhrase: true
      target: Chtěl bych zkusit minerální koupel.
      feminineForm: Chtěla bych zkusit minerální koupel.
      english: I’d like to try a mineral bath.
      responses:
        - target: Trvá dvacet minut.
          meaning: It takes twenty minutes.
        - target: Nejdřív vám změříme tlak.
          meaning: We’ll take your blood pressure first.
    beer-bath-two:
      target: Děláte pivní lázeň pro dva?
      english: Do you do a beer bath for two?
      responses:
        - target: Ano, v jedné kádi.
          meaning: Yes, in one tub.
        - target: Jen na objednání.
          meaning: Only by appointment.
    pool-entry-two-hours:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Vstup do bazénu na dvě hodiny.
      english: Pool entry for two hours.
      responses:
        - target: I se saunou?
          meaning: With the sauna too?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, jen bazén.
              english: No, just the pool.
        - target: Bazén je teď jen pro hotelové hosty.
          meaning: The pool is only for hotel guests just now.
    being-treated-anything:
      speakerRole: staff
      target: Léčíte se s něčím?
      english: Are you being treated for anything?
      responses:
        - target: Mám {condition}.
          meaning: I have {condition}.
          slots: {condition: condition=high_blood_pressure}
        - target: Ne, s ničím.
          meaning: No, nothing.
    suitable-during-pregnancy:
      target: Je to vhodné v těhotenství?
      english: Is it suitable during pregnancy?
      responses:
        - target: Horké koupele ne.
          meaning: Hot baths aren’t.
        - target: To musí říct lékař.
          meaning: A doctor has to decide that.
    massaged-by-woman:
      target: Může mě masírovat žena?
      english: Can I be massaged by a woman?
      responses:
        - target: Ano, kolegyně má volný termín.
          meaning: Yes, my female colleague has a free slot.
        - target: Dnes je tu jen masér.
          meaning: There’s only a male therapist today.
  Changing:
    here-chip-locker:
      speakerRole: staff
      target: Tady je čip od skříňky.
      english: Here’s the chip for your locker.
      responses:
        - target: Jak se zamyká?
          meaning: How does it lock?
        - target: Kde jsou šatny?
          meaning: Where are the changing rooms?
    hire-out-robes-towels:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Půjčujete župany a ručníky?
      english: Do you hire out robes and towels?
      responses:
        - target: Ano, platí se záloha.
          meaning: Yes, you pay a deposit.
        - target: Dostanete jen prostěradlo.
          meaning: You just get a sheet.
    people-wear-swimwear-sauna:
      intent: ask_bath_rules
      target: Chodí se do sauny v plavkách?
      english: Do people wear swimwear in the sauna?
      responses:
        - target: Ne, jen v prostěradle.
          meaning: No, just a sheet.
        - target: Jen do páry.
          meaning: Only in the steam room.
    sauna-mixed:
      target: Je sauna společná?
      english: Is the sauna mixed?
      responses:
        - target: Ano, pro muže i ženy.
          meaning: Yes, for men and women.
        - target: Dnes je jen pro ženy.
          meaning: Today it’s women only.
    undress-lie-front:
      speakerRole: staff
      target: Odložte si a lehněte si na břicho.
      english: Undress and lie on your front.
      responses:
        - target: Mám si sundat všechno?
          meaning: Should I take everything off?
        - target: Na břiše ležet nemůžu.
          meaning: I can’t lie on my front.
  Treatments:
    water-too-hot:
      speakerRole: staff
      target: Není ta voda moc horká?
      english: Is the water too hot?
      responses:
        - target: Je akorát.
          meaning: It’s just right.
        - target: Přidejte trochu studené.
          meaning: Add a little cold.
    little-more-gently:
      isKeyPhrase: true
      target: Trochu jemněji, prosím.
      english: A little more gently, please.
      responses:
        - target: Takhle je to lepší?
          meaning: Is this better?
          answers:
            - target: Ano, děkuji.
              english: Yes, thank you.
            - target: Ještě jemněji, prosím.
              english: More gently still, please.
        - target: Tohle místo vynechám.
          meaning: I’ll avoid this spot.
    shoulders-hurt-most:
      target: Nejvíc mě bolí ramena.
      english: My shoulders hurt the most.
      responses:
        - target: Zaměřím se na ně.
          meaning: I’ll concentrate on them.
        - target: Pomohl by rašelinový zábal.
          meaning: A peat wrap would help.
    feel-dizzy:
      target: Točí se mi hlava.
      english: I feel dizzy.
      responses:
        - target: Nevstávejte, zavolám sestru.
          meaning: Don’t get up. I’ll call the nurse.
        - target: Pomůžu vám z vany.
          meaning: I’ll help you out of the bath.
    how-long-should-rest:
      answerInput: number
      target: Jak dlouho mám potom odpočívat?
      english: How long should I rest afterwards?
      responses:
        - target: Aspoň čtvrt hodiny.
          meaning: At least a quarter of an hour.
        - target: Přijdu pro vás.
          meaning: I’ll come and get you.
  Springs and leaving:
    how-much-mineral-water:
      target: Kolik té minerálky můžu vypít?
      english: How much of the mineral water can I drink?
      responses:
        - target: Na ochutnání pár doušků.
          meaning: A few sips, for a taste.
        - target: Pitnou kúru určuje lékař.
          meaning: A doctor sets the drinking cure.
    where-buy-spa-cup:
      target: Kde koupím lázeňský pohárek?
      english: Where can I buy a spa cup?
      responses:
        - target: Ve stánku na kolonádě.
          meaning: At the kiosk on the colonnade.
        - target: Máme je na recepci.
          meaning: We have them at reception.
    owe-anything-extra-time:
      answerInput: price
      target: Doplácím něco za čas navíc?
      english: Do I owe anything for extra time?
      responses:
        - target: Ano, za dvacet minut.
          meaning: Yes, for twenty minutes.
        - target: Ne, je to v limitu.
          meaning: No, you’re within the limit.
    move-treatment-tomorrow:
      target: Můžu proceduru přesunout na zítra?
      english: Can I move my treatment to tomorrow?
      responses:
        - target: Ano, na stejný čas.
          meaning: Yes, to the same time.
        - target: Teď už by se platilo storno.
          meaning: There would be a cancellation fee by now.
