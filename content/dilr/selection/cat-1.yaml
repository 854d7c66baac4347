- id: selection-cat-1-s1
  passage: |
    Five students, Pia, Qasim, Rohit, Sara and Tanvi, choose from four electives: Analytics, Branding, Credit and Design. Each takes at least one elective, and no two take exactly the same set of electives. Analytics is taken by four of them, Branding by three, Credit by two and Design by two.

    1. Everyone who takes Credit also takes Analytics.
    2. Nobody takes both Credit and Design.
    3. Pia takes exactly one elective, and Rohit does not take it.
    4. Sara takes Credit, and Qasim takes more electives than Sara.
    5. Tanvi does not take Design.
  questions:
    - id: selection-cat-1-s1-1
      difficulty: 2
      stem: |
        Which electives does Qasim take?
      options:
        - 'Analytics, Branding and Design'
        - 'Analytics and Design'
        - 'Analytics, Branding and Credit'
        - 'Branding and Design'
      answer: A
      explanation: |
        Using initials, the two Credit students must take AC and ABC, and Sara takes AC because nobody can take four. The other three supply two As, two Bs and two Ds, and one of them is Pia with a single elective, so they take A, BD, ABD or B, AD, ABD or D, AB, ABD. Pia, Rohit and Tanvi cannot hold ABD, so Qasim does, and (Pia, Rohit, Tanvi) is (A, BD, ABC), (B, AD, ABC), (D, AB, ABC) or (D, ABC, AB). Qasim takes Analytics, Branding and Design; giving him the set with Credit would leave nobody for ABD.
    - id: selection-cat-1-s1-2
      difficulty: 3
      stem: |
        In how many ways can the electives have been chosen?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Using initials, the two Credit students must take AC and ABC, and Sara takes AC because nobody can take four. The other three supply two As, two Bs and two Ds, and one of them is Pia with a single elective, so they take A, BD, ABD or B, AD, ABD or D, AB, ABD. Pia, Rohit and Tanvi cannot hold ABD, so Qasim does, and (Pia, Rohit, Tanvi) is (A, BD, ABC), (B, AD, ABC), (D, AB, ABC) or (D, ABC, AB). There are four ways; 3 misses that Rohit and Tanvi can exchange sets when Pia takes Design.
    - id: selection-cat-1-s1-3
      difficulty: 3
      stem: |
        If Rohit does not take Branding, which elective does Pia take?
      options: ['Credit', 'Branding', 'Design', 'Analytics']
      answer: B
      explanation: |
        Using initials, the two Credit students must take AC and ABC, and Sara takes AC because nobody can take four. The other three supply two As, two Bs and two Ds, and one of them is Pia with a single elective, so they take A, BD, ABD or B, AD, ABD or D, AB, ABD. Pia, Rohit and Tanvi cannot hold ABD, so Qasim does, and (Pia, Rohit, Tanvi) is (A, BD, ABC), (B, AD, ABC), (D, AB, ABC) or (D, ABC, AB). Rohit lacks Branding only when he takes AD, and then Pia takes Branding. Design is her elective in two cases, but Rohit takes Branding in both.
    - id: selection-cat-1-s1-4
      difficulty: 3
      stem: |
        Which one of these additional facts would determine everyone's electives?
      options:
        - 'Tanvi takes exactly two electives'
        - 'Rohit takes exactly two electives'
        - 'Pia takes Design'
        - 'Rohit takes Design'
      answer: A
      explanation: |
        Using initials, the two Credit students must take AC and ABC, and Sara takes AC because nobody can take four. The other three supply two As, two Bs and two Ds, and one of them is Pia with a single elective, so they take A, BD, ABD or B, AD, ABD or D, AB, ABD. Pia, Rohit and Tanvi cannot hold ABD, so Qasim does, and (Pia, Rohit, Tanvi) is (A, BD, ABC), (B, AD, ABC), (D, AB, ABC) or (D, ABC, AB). Tanvi has two electives only in the last case. Knowing that Pia takes Design still leaves two cases.
