<p>
  You are the last person who can judge whether your interface is clear, because you know where everything is.
  A usability test is the simple remedy: give someone a task, keep quiet and watch. It needs no laboratory,
  only a prototype on a phone and half an hour.
</p>
<h2>Choose the question and the people</h2>
<p>
  Start with what you need to learn, such as whether people understand the fee before confirming a transfer.
  Then find about five people who resemble your audience. A small round exposes obvious obstacles and leaves
  time to fix them and test again. It does not give percentages that you can generalise.
</p>
<p>
  Do not test an Arabic interface only on colleagues whose phones are in English. Vary age and experience, and
  use the participant’s own phone where possible, with their text size and keyboard.
</p>
<h2>Write a situation</h2>
<p>
  “Tap Transfer and choose a beneficiary” gives away the answer. Try: “Your sister paid for your dinner
  yesterday and you want to pay her back.” Avoid the words on the buttons, and speak in the dialect that the
  participant finds comfortable. Listen to their vocabulary. If nobody understands the formal word for
  beneficiary, you have found something to fix.
</p>
<p>
  Decide beforehand what counts as success, and prepare test data so that nobody enters a real account or
  password.
</p>
<h2>During the test</h2>
<ol>
  <li>Explain that you are testing the design, and that they can stop at any time.</li>
  <li>Ask before recording, and take only notes if they prefer.</li>
  <li>Ask them to think aloud.</li>
  <li>When they ask “Do I tap here?”, ask what they expect to happen.</li>
  <li>Help only when they are completely stuck, and note that you did.</li>
</ol>
<p>
  Participants may be polite, especially if the design is yours, and call it easy after being lost for two
  minutes. Believe what you saw. Instead of asking whether they liked it, ask what fee they paid and when the
  money will arrive.
</p>
<h2>From notes to decisions</h2>
<p>
  Separate events from interpretations. “She tapped the balance three times” is an observation; “she thought
  it was a button” needs confirming. Group similar observations and rank them by harm and frequency. Anything
  that blocks the task or loses money comes first, even if it happened once. Try the smallest change that
  could solve it, and test with new people.
</p>
<blockquote><p>Every time you feel the urge to explain, you have found something to redesign.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Choose a flow of three to five screens and write two situations that name no buttons.</li>
  <li>Test with three people separately, noting every hesitation.</li>
  <li>Fix the most serious problem and test the change with a fourth person.</li>
  <li>
    Post the screen before and after with your observations, leaving out anything that identifies
    participants.
  </li>
</ol>
